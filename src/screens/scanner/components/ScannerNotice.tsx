import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconDisc} from '../../../components/IconDisc';
import type {IconName} from '../../../components/icons';
import {useAnnouncement} from '../../../hooks/app/useAnnouncement';
import type {Tone} from '../../../theme/colors';

const illustrations = {
  offline: {icon: 'cloudOff', tone: 'warning'},
  interrupted: {icon: 'cloudOff', tone: 'warning'},
  forbidden: {icon: 'lock', tone: 'danger'},
  storage: {icon: 'warning', tone: 'danger'},
  server: {icon: 'warning', tone: 'warning'},
  queue: {icon: 'warning', tone: 'danger'},
  cameraDenied: {icon: 'cameraSlash', tone: 'warning'},
  cameraFailed: {icon: 'cameraSlash', tone: 'danger'},
} satisfies Record<string, {icon: IconName; tone: Tone}>;

interface ScannerNoticeProps {
  failure: keyof typeof illustrations;
  /** Replaces the failure's icon. */
  illustration?: ReactNode;
  action?: ButtonProps;
}

/** Says why scanning cannot go on, and what to do about it. */
export function ScannerNotice({
  failure,
  action,
  // The smaller disc keeps the action in view on a short screen.
  illustration = (
    <IconDisc {...illustrations[failure]} size={action ? 64 : 96} />
  ),
}: ScannerNoticeProps) {
  const {t} = useTranslation();
  const title = t(`scanner.failure.${failure}.title`);
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={illustration}
      title={title}
      message={t(`scanner.failure.${failure}.message`)}
      action={action}
    />
  );
}
