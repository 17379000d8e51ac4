import { getAge } from '@madang/domain/dates';
import { useNavigation } from '@react-navigation/native';
import map from 'lodash/map';

import { ListRow, MenuRow, NameBadge, RowGroup, Section } from '../../components';
import { useStartJoin } from '../../src/hooks/useApplicant';
import { useMembership } from '../../src/hooks/useMembership';
import { useSheet } from '../../src/hooks/useSheet';
import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useTime';
import GuardianInviteSheet from '../student/GuardianInviteSheet';

const ChildrenSection = () => {
    const { t } = useText();
    const navigation = useNavigation();
    const { academy, ownChildren } = useMembership();
    const today = useToday();
    const startJoin = useStartJoin();
    const sheet = useSheet();

    return (
        <Section title={t('settings.children')}>
            <RowGroup>
                {ownChildren.map(({ id, name, birthDate }) => (
                    <ListRow
                        key={id}
                        leading={<NameBadge name={name} />}
                        title={name}
                        subtitle={t('students.age', { count: getAge(birthDate, today) })}
                        onPress={() => navigation.navigate('Child', { studentId: id })}
                    />
                ))}
                <MenuRow
                    icon="account-plus-outline"
                    tone="primary"
                    title={t('settings.addChild')}
                    onPress={startJoin}
                />
                <MenuRow
                    icon="file-account-outline"
                    tone="primary"
                    title={t('settings.applyForSibling')}
                    onPress={() => navigation.navigate('ApplicationForm', { academy })}
                />
                {ownChildren.length > 0 && (
                    <MenuRow
                        icon="account-multiple-plus-outline"
                        tone="primary"
                        title={t('invites.inviteGuardian')}
                        onPress={() => sheet.open('invite')}
                    />
                )}
            </RowGroup>
            {sheet.name === 'invite' && (
                <GuardianInviteSheet
                    students={ownChildren}
                    studentIds={map(ownChildren, 'id')}
                    onClose={sheet.close}
                />
            )}
        </Section>
    );
};

export default ChildrenSection;
