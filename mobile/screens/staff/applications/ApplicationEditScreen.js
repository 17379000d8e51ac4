import { createApplicationSchema } from '@madang/domain/admissions/schemas';
import { toKoreaDate } from '@madang/domain/dates';
import { formatPhone } from '@madang/domain/formatters';
import { useNavigation } from '@react-navigation/native';

import { FormBody, LiveContent, Screen } from '../../../components';
import { queryApplication, updateApplication } from '../../../src/api/applications';
import { useAction } from '../../../src/hooks/useAction';
import { useMembership } from '../../../src/hooks/useMembership';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useSubscription } from '../../../src/hooks/useSubscription';
import { useText } from '../../../src/hooks/useText';
import ChildFields from '../../apply/ChildFields';
import GuardianFields from '../../apply/GuardianFields';
import PreferenceFields from '../../apply/PreferenceFields';

const ApplicationEditForm = ({ application }) => {
    const { t } = useText();
    const navigation = useNavigation();
    const { academyId, academy } = useMembership();
    const form = useSchemaForm(createApplicationSchema(toKoreaDate(application.createdAt)), {
        ...application,
        parentPhone: formatPhone(application.parentPhone),
    });
    const action = useAction(updateApplication, { onSuccess: () => navigation.goBack() });
    const { control } = form;

    return (
        <FormBody
            form={form}
            action={action}
            submitLabel={t('common.save')}
            onSubmit={(fields) =>
                action.run({ academyId, applicationId: application.id, application: fields })
            }
        >
            <ChildFields control={control} />
            <GuardianFields control={control} />
            <PreferenceFields control={control} programs={academy.programs} />
        </FormBody>
    );
};

const ApplicationEditScreen = ({ route }) => {
    const { t } = useText();
    const subscription = useSubscription({
        application: queryApplication(route.params.applicationId),
    });
    return (
        <Screen title={t('applications.edit')}>
            <LiveContent subscription={subscription} recordName="application">
                {(data) => <ApplicationEditForm {...data} />}
            </LiveContent>
        </Screen>
    );
};

export default ApplicationEditScreen;
