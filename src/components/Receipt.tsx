import {View} from 'react-native';
import {useAnnouncement} from '../hooks/app/useAnnouncement';
import type {Tone} from '../theme/colors';
import {AppText} from './AppText';
import {Card} from './Card';
import {IconDisc} from './IconDisc';
import type {IconName} from './icons';
import {Perforation} from './Perforation';

interface ReceiptHeaderProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

/** A status disc above a title, which is announced. It defaults to success. */
export function ReceiptHeader({
  title,
  message,
  icon = 'tickCircle',
  tone = 'success',
}: ReceiptHeaderProps) {
  useAnnouncement(title);
  return (
    <View className="items-center pb-5 pt-4">
      <IconDisc icon={icon} tone={tone} size={96} variant="Bold" />
      <AppText role="heading" variant="title" className="mt-5 text-center">
        {title}
      </AppText>
      {message && (
        <AppText color="muted" className="mt-1 self-stretch text-center">
          {message}
        </AppText>
      )}
    </View>
  );
}

export interface ReceiptRow {
  label: string;
  value: string;
}

interface ReceiptCardProps extends ReceiptRow {
  rows: ReceiptRow[];
}

/** One large value, a perforation, then label and value rows. */
export function ReceiptCard({label, value, rows}: ReceiptCardProps) {
  return (
    <Card className="pb-3.5 pt-5">
      <View accessible className="items-center pb-2.5">
        <AppText variant="caption" color="muted">
          {label}
        </AppText>
        <AppText variant="display" className="text-center">
          {value}
        </AppText>
      </View>
      <Perforation />
      {rows.map((row, index) => (
        <View
          key={index}
          accessible
          className="flex-row flex-wrap justify-between gap-x-4 py-[7px]">
          <AppText color="muted" className="shrink">
            {row.label}
          </AppText>
          <AppText weight="semibold" className="shrink grow text-right">
            {row.value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
