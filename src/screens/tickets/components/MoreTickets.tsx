import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Crest} from '../../../components/Crest';
import {IconDisc} from '../../../components/IconDisc';
import {ListRow} from '../../../components/ListRow';
import {
  selectOtherSchools,
  selectPastGroups,
  type TicketGroup,
} from '../../../domain/ticketGroups';
import {countHeldTickets} from '../../../domain/tickets';
import {useSession} from '../../../hooks/session/useSession';

interface MoreTicketsProps {
  groups: TicketGroup[];
  now: number;
}

/** Links to the tickets at other schools and to past games. */
export function MoreTickets({groups, now}: MoreTicketsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const otherSchools = selectOtherSchools(groups, useSession().school.id, now);
  const pastGameCount = selectPastGroups(groups, now).length;
  return (
    <View className="gap-3.5">
      {otherSchools.map(({school, groups: schoolGroups}) => (
        <Card key={school.id}>
          <ListRow
            leading={<Crest school={school} />}
            title={school.name}
            subtitle={t('tickets.upcomingCount', {
              count: countHeldTickets(
                schoolGroups.flatMap(group => group.tickets),
              ),
            })}
            onPress={() => navigation.navigate('SchoolTickets', {school})}
          />
        </Card>
      ))}
      {pastGameCount > 0 && (
        <Card>
          <ListRow
            leading={<IconDisc icon="clock" tone="neutral" size={44} />}
            title={t('tickets.pastGames')}
            subtitle={t('tickets.gameCount', {count: pastGameCount})}
            onPress={() => navigation.navigate('PastTickets')}
          />
        </Card>
      )}
    </View>
  );
}
