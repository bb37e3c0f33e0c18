import moment from 'moment';
import {useEffect, useState} from 'react';
import {
  drawHomeIndicator,
  drawStatusBar,
  HOME_INDICATOR_AREA_HEIGHT,
  STATUS_BAR_FONT,
} from './drawSystemBars';
import type {PhoneModel} from './phoneModels';

const CLOCK_INTERVAL_MS = 10_000;

interface SystemBarsProps {
  model: PhoneModel;
  isConnected: boolean;
}

/** The status bar and the home indicator. */
export function SystemBars({model, isConnected}: SystemBarsProps) {
  const [time, setTime] = useState('');

  useEffect(() => {
    const updateTime = () => setTime(moment().format('h:mm'));
    document.fonts.load(STATUS_BAR_FONT).then(updateTime);
    const timer = setInterval(updateTime, CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <ContrastingImage
        edge="top"
        height={model.topInset}
        url={drawStatusBar(model, time, isConnected)}
      />
      {model.bottomInset > 0 && (
        <ContrastingImage
          edge="bottom"
          height={HOME_INDICATOR_AREA_HEIGHT}
          url={drawHomeIndicator(model)}
        />
      )}
    </>
  );
}

interface ContrastingImageProps {
  edge: 'top' | 'bottom';
  height: number;
  url: string;
}

/**
 * Shows an image in black or white, whichever contrasts with the app behind it,
 * because react-native-web discards the StatusBar style that the app sets.
 */
function ContrastingImage({edge, height, url}: ContrastingImageProps) {
  const style = {[edge]: 0, height, maskImage: `url(${url})`};
  return <div className="contrasting-image" style={style} />;
}
