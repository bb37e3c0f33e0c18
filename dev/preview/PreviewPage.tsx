import clsx from 'clsx';
import {useState, type PropsWithChildren} from 'react';
import {useWindowDimensions} from 'react-native';
import {useStore} from 'zustand';
import {DeveloperPanel} from '../panel/DeveloperPanel';
import type {Phone} from './createPhone';
import {FontScaleStyle} from './FontScaleStyle';
import {getModelForWindow, PHONE_MODELS} from './phoneModels';
import {PhoneModelContext} from './PhoneSafeArea';
import './preview.css';
import {SystemBars} from './SystemBars';

/** A narrower window has no room for the frame and the panel side by side. */
const MIN_FRAMED_WINDOW_WIDTH = 820;
const FRAME_MARGIN = 56;

export function PreviewPage({
  phone,
  children,
}: PropsWithChildren<{phone: Phone}>) {
  const {width, height} = useWindowDimensions();
  const {modelName, fontScale} = useStore(phone.settings.store);
  const {isConnected} = useStore(phone.services.network.store);
  const [isPanelExpanded, setPanelExpanded] = useState(false);

  const isFramed = width >= MIN_FRAMED_WINDOW_WIDTH;
  const chosenModel = PHONE_MODELS[modelName];
  const model = isFramed
    ? {
        ...chosenModel,
        height: Math.min(chosenModel.height, height - FRAME_MARGIN),
      }
    : getModelForWindow(width, height);
  const screenSize = {width: model.width, height: model.height};

  return (
    <div className={clsx('preview', isFramed ? 'is-framed' : 'is-compact')}>
      <FontScaleStyle fontScale={fontScale} />
      <main className={clsx('phone', model.bottomInset > 0 && 'is-rounded')}>
        <div className="phone-screen" style={screenSize}>
          <PhoneModelContext value={model}>{children}</PhoneModelContext>
        </div>
        <SystemBars model={model} isConnected={isConnected} />
      </main>
      {(isFramed || isPanelExpanded) && <DeveloperPanel phone={phone} />}
      {!isFramed && (
        <button
          className="panel-toggle"
          aria-expanded={isPanelExpanded}
          onClick={() => setPanelExpanded(!isPanelExpanded)}>
          {isPanelExpanded ? 'Close' : 'Dev'}
        </button>
      )}
    </div>
  );
}
