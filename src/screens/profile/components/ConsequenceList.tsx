import {Fragment} from 'react';
import {Card, Divider} from '../../../components/Card';
import {IconDisc} from '../../../components/IconDisc';
import type {IconName} from '../../../components/icons';
import {ListRow} from '../../../components/ListRow';
import type {Tone} from '../../../theme/colors';

export interface Consequence {
  icon: IconName;
  title: string;
  detail: string;
}

interface ConsequenceListProps {
  consequences: Consequence[];
  tone: Tone;
}

/** What a destructive action will do, shown before it is confirmed. */
export function ConsequenceList({consequences, tone}: ConsequenceListProps) {
  return (
    <Card className="py-1">
      {consequences.map(({icon, title, detail}, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <ListRow
            leading={<IconDisc icon={icon} tone={tone} size={44} />}
            title={title}
            subtitle={detail}
          />
        </Fragment>
      ))}
    </Card>
  );
}
