import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { ListRow, NameBadge, RowGroup, Section, StatusPill } from '../../components';
import { queryApplicationStatus } from '../../src/api/applications';
import { useTrackedApplications } from '../../src/hooks/useApplicant';
import { useSubscription } from '../../src/hooks/useSubscription';
import { useText } from '../../src/hooks/useText';
import { APPLICATION_TONES } from '../../src/theme/statuses';

const TrackedApplicationRow = ({ application: { statusToken, childName, academyName } }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const { data } = useSubscription({ applicationStatus: queryApplicationStatus(statusToken) });
    const status = data?.applicationStatus?.status;
    const isErased = data?.applicationStatus === null;
    const untrackApplication = useEffectEvent(useTrackedApplications().untrackApplication);

    useEffect(() => {
        if (isErased) {
            untrackApplication(statusToken);
        }
    }, [isErased, statusToken]);

    return (
        <ListRow
            leading={<NameBadge name={childName} />}
            title={childName}
            subtitle={academyName}
            trailing={
                status && (
                    <StatusPill
                        label={t(`apply.statuses.${status}`)}
                        tone={APPLICATION_TONES[status]}
                    />
                )
            }
            onPress={() => navigation.navigate('ApplicationStatus', { statusToken })}
        />
    );
};

/** The live status of each application that was submitted from this phone. */
const TrackedApplications = () => {
    const { t } = useText();
    const { trackedApplications } = useTrackedApplications();
    if (trackedApplications.length === 0) {
        return null;
    }
    return (
        <Section title={t('apply.yourApplications')}>
            <RowGroup>
                {trackedApplications.map((application) => (
                    <TrackedApplicationRow
                        key={application.statusToken}
                        application={application}
                    />
                ))}
            </RowGroup>
        </Section>
    );
};

export default TrackedApplications;
