import { isStaff } from '@madang/domain/members/roles';
import { useNavigation } from '@react-navigation/native';

import { ChoiceRow, IconTile, MenuRow, RowGroup, Section } from '../../components';
import { queryAcademy } from '../../src/api/academies';
import { useStartJoin } from '../../src/hooks/useApplicant';
import { useMembership } from '../../src/hooks/useMembership';
import { useRuntime } from '../../src/hooks/useRuntime';
import { useSubscription } from '../../src/hooks/useSubscription';
import { useText } from '../../src/hooks/useText';

const MembershipRow = ({ membership: { academyId, role } }) => {
    const { t } = useText();
    const { sessionStore } = useRuntime();
    const { data } = useSubscription({ academy: queryAcademy(academyId) });
    return (
        <ChoiceRow
            role="radio"
            leading={<IconTile icon="school-outline" />}
            title={data?.academy?.name ?? t('academy.title')}
            subtitle={t(`settings.roles.${role}`)}
            isSelected={academyId === useMembership().academyId}
            onPress={() => sessionStore.setState({ academyId })}
        />
    );
};

const AcademiesSection = () => {
    const { t } = useText();
    const navigation = useNavigation();
    const { sessionStore } = useRuntime();
    const { member, memberships, ownChildren, view } = useMembership();
    const otherView = view === 'staff' ? 'parent' : 'staff';

    return (
        <Section title={t('settings.academies')}>
            <RowGroup>
                {memberships.map((membership) => (
                    <MembershipRow key={membership.id} membership={membership} />
                ))}
                {isStaff(member) && ownChildren.length > 0 && (
                    <MenuRow
                        icon="swap-horizontal"
                        title={t(`settings.switchView.${otherView}`)}
                        onPress={() => sessionStore.setState({ view: otherView })}
                    />
                )}
                <MenuRow
                    icon="email-open-outline"
                    title={t('settings.joinAnother')}
                    onPress={useStartJoin()}
                />
                {view === 'parent' && (
                    <MenuRow
                        icon="plus"
                        title={t('settings.applyToAnother')}
                        onPress={() => navigation.navigate('JoinCode')}
                    />
                )}
            </RowGroup>
        </Section>
    );
};

export default AcademiesSection;
