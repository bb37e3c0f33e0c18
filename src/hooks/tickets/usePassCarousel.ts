import {useMemo, useState} from 'react';
import {
  applyPassOrder,
  selectPasses,
  type PassSelection,
} from '../../domain/passes';
import type {TicketGroup} from '../../domain/ticketGroups';

/** The passes of selection in their opening order, which no sync changes. */
export function usePassCarousel(
  groups: TicketGroup[],
  selection: PassSelection,
) {
  const [openingTicketIds] = useState(() =>
    selectPasses(groups, selection).map(pass => pass.ticket.id),
  );
  const [activeTicketId, setActiveTicketId] = useState(
    selection.ticketId ?? openingTicketIds[0],
  );
  const passes = useMemo(
    () => applyPassOrder(selectPasses(groups, selection), openingTicketIds),
    [groups, selection, openingTicketIds],
  );
  const activeIndex = Math.max(
    0,
    passes.findIndex(pass => pass.ticket.id === activeTicketId),
  );
  return {
    passes,
    activeIndex,
    selectIndex: (index: number) => setActiveTicketId(passes[index]?.ticket.id),
  };
}
