import { APPLICATION_STATUSES } from '@madang/domain/admissions/statuses';
import { joinDetails } from '@madang/domain/formatters';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
    Button,
    CardList,
    FilterChips,
    ListRow,
    LiveContent,
    NameBadge,
    Screen,
    Stack,
    StateMessage,
} from '../../../components';
import { queryApplications, queryPendingApplications } from '../../../src/api/applications';
import { useMembership } from '../../../src/hooks/useMembership';
import { usePageSize } from '../../../src/hooks/usePageSize';
import { useShare } from '../../../src/hooks/useShare';
import { usePreviousData, useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import { useNow } from '../../../src/hooks/useTime';
import { SPACING } from '../../../src/theme';
import DismissiblePermissionPrompt from '../../inbox/DismissiblePermissionPrompt';
import ApplicationPill from './ApplicationPill';

const PAGE_SIZE = 30;
const FILTERS = ['pending', ...APPLICATION_STATUSES];

const ApplicationList = ({ filter }) => {
    const { t, formatElapsedTime } = useText();
    const navigation = useNavigation();
    const { academyId, academy } = useMembership();
    const nowMs = useNow();
    const { shareJoinCode } = useShare();
    const { maxCount, getLoadMore } = usePageSize(PAGE_SIZE);
    const query =
        filter === 'pending'
            ? queryPendingApplications(academyId)
            : queryApplications(academyId, filter, maxCount);
    const subscription = usePreviousData(useSubscription({ applications: query }));

    const renderRow = ({ id, childName, program, status, createdAt }) => (
        <ListRow
            leading={<NameBadge name={childName} />}
            title={childName}
            subtitle={joinDetails(program, formatElapsedTime(createdAt, nowMs))}
            trailing={<ApplicationPill status={status} />}
            onPress={() => navigation.navigate('Application', { applicationId: id })}
        />
    );
    const emptyState = (
        <StateMessage
            icon="file-account-outline"
            title={t(`applications.empty.${filter}`)}
            message={t('applications.emptyHint', { joinCode: academy.joinCode })}
        >
            <Button
                icon="share-variant-outline"
                label={t('manage.shareJoinCode')}
                onPress={shareJoinCode}
            />
        </StateMessage>
    );

    return (
        <LiveContent subscription={subscription}>
            {({ applications }) => (
                <CardList
                    items={applications}
                    renderRow={renderRow}
                    emptyState={emptyState}
                    onEndReached={getLoadMore(applications)}
                />
            )}
        </LiveContent>
    );
};

const ApplicationListScreen = () => {
    const { t } = useText();
    const [filter, setFilter] = useState('pending');
    return (
        <Screen title={t('applications.title')}>
            <Stack style={styles.filters}>
                <DismissiblePermissionPrompt message={t('applications.permissionReason')} />
                <FilterChips
                    options={FILTERS.map((value) => ({
                        value,
                        label: t(`applications.statuses.${value}`),
                    }))}
                    value={filter}
                    onChange={setFilter}
                />
            </Stack>
            <ApplicationList key={filter} filter={filter} />
        </Screen>
    );
};

const styles = StyleSheet.create({ filters: { padding: SPACING.lg, paddingBottom: 0 } });

export default ApplicationListScreen;
