import { isHeldOnDate } from '@madang/domain/classes/occurrences';
import { isOperator } from '@madang/domain/members/roles';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, HintText, IconTile } from '../../../components';
import { useMembership } from '../../../src/hooks/useMembership';
import { useText } from '../../../src/hooks/useText';
import { useToday } from '../../../src/hooks/useTime';
import { SPACING } from '../../../src/theme';
import { openTab } from '../../../src/utils/routes';

const Tile = ({ icon, tone, count, label, onPress }) => (
    <Card aria-label={`${label} ${count}`} onPress={onPress} style={styles.tile}>
        <IconTile icon={icon} tone={tone} />
        <View>
            <AppText variant="title" isCompact>
                {count}
            </AppText>
            <HintText maxFontSizeMultiplier={1}>{label}</HintText>
        </View>
    </Card>
);

const HomeTiles = ({
    pendingApplications,
    openInvoices,
    runningRuns,
    classSessions,
    cancellations,
}) => {
    const { t } = useText();
    const navigation = useNavigation();
    const { member } = useMembership();
    const today = useToday();
    const ownClasses = classSessions.filter(
        (classSession) =>
            classSession.instructorId === member.authUserId &&
            isHeldOnDate(classSession, today, cancellations),
    );

    return (
        <View style={styles.row}>
            {isOperator(member) ? (
                <>
                    <Tile
                        icon="file-account-outline"
                        count={pendingApplications.length}
                        label={t('home.pendingApplications')}
                        onPress={() => navigation.navigate('ApplicationList')}
                    />
                    <Tile
                        icon="wallet-outline"
                        tone="warning"
                        count={openInvoices.length}
                        label={t('home.unpaidInvoices')}
                        onPress={() => navigation.navigate('Tuition', { filter: 'open' })}
                    />
                </>
            ) : (
                <Tile
                    icon="calendar-text-outline"
                    count={ownClasses.length}
                    label={t('home.ownClassCount')}
                    onPress={() =>
                        openTab(navigation, 'StaffSchedule', { instructorId: member.authUserId })
                    }
                />
            )}
            <Tile
                icon="van-passenger"
                tone="info"
                count={runningRuns.length}
                label={t('home.runningShuttles')}
                onPress={() => openTab(navigation, 'StaffShuttle')}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    tile: { flex: 1, padding: SPACING.md, paddingRight: SPACING.xs },
});

export default HomeTiles;
