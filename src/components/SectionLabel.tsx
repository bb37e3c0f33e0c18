import {AppText} from './AppText';

export function SectionLabel({label}: {label: string}) {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="muted"
      className="pb-2.5 pt-4">
      {label}
    </AppText>
  );
}
