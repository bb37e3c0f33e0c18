import {useTranslation} from 'react-i18next';
import type {TicketKind} from '../domain/models';
import {Chip} from './Chip';

export function TicketKindChip({kind}: {kind: TicketKind}) {
  const {t} = useTranslation();
  return (
    <Chip
      tone={kind}
      label={t(`common.ticketKind.${kind}`)}
      className="min-w-[74px]"
    />
  );
}
