import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {CardSegment} from '../../../components/Card';
import {SectionLabel} from '../../../components/SectionLabel';
import type {TicketType} from '../../../domain/cart';
import {TicketTypeRow} from './TicketTypeRow';

interface TicketTypeListProps {
  ticketTypes: TicketType[];
  isCartFull: boolean;
}

function TicketTypeSection({
  label,
  ticketTypes,
  isCartFull,
}: TicketTypeListProps & {label: string}) {
  if (ticketTypes.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={label} />
      {ticketTypes.map((type, index) => (
        <CardSegment
          key={type.id}
          isFirst={index === 0}
          isLast={index === ticketTypes.length - 1}>
          <TicketTypeRow type={type} isCartFull={isCartFull} />
        </CardSegment>
      ))}
    </>
  );
}

export const TicketTypeList = memo(
  ({ticketTypes, isCartFull}: TicketTypeListProps) => {
    const {t} = useTranslation();
    return (
      <>
        <TicketTypeSection
          label={t('boxOffice.cart.gameTickets')}
          ticketTypes={ticketTypes.filter(type => type.kind !== 'season')}
          isCartFull={isCartFull}
        />
        <TicketTypeSection
          label={t('boxOffice.cart.seasonTickets')}
          ticketTypes={ticketTypes.filter(type => type.kind === 'season')}
          isCartFull={isCartFull}
        />
      </>
    );
  },
);
