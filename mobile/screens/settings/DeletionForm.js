import { ERASURE_DELAY_DAYS } from '@madang/domain/privacy/retention';
import { requestDeletionSchema } from '@madang/domain/privacy/schemas';
import { useState } from 'react';

import {
    Button,
    ChoiceRow,
    ConfirmSheet,
    Footer,
    FormField,
    Notice,
    RowGroup,
    ScrollBody,
    TextField,
    TextSections,
} from '../../components';
import { requestDeletion } from '../../src/api/privacy';
import { queryOwnChildren } from '../../src/api/students';
import { useMembership } from '../../src/hooks/useMembership';
import { useAccount } from '../../src/hooks/useRuntime';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useOpenWebPage } from '../../src/hooks/useOpenWebPage';
import { useSubscription } from '../../src/hooks/useSubscription';
import { useText } from '../../src/hooks/useText';

const ClosureFields = ({ control, academy, index }) => {
    const { t } = useText();
    const openWebPage = useOpenWebPage();
    return (
        <>
            <Notice message={t('deletion.lastOperator', { name: academy.name })} />
            <Button
                variant="secondary"
                icon="open-in-new"
                label={t('deletion.handOver')}
                onPress={() => openWebPage('staff')}
            />
            <TextField
                control={control}
                name={`closures.${index}.typedName`}
                label={t('deletion.typeName')}
                placeholder={academy.name}
                autoCorrect={false}
            />
        </>
    );
};

/** `academies` are those that close unless the user first hands them over. */
const DeletionForm = ({ academies }) => {
    const { t } = useText();
    const { email } = useAccount();
    const memberships = useMembership()?.memberships ?? [];
    const { data } = useSubscription({ allChildren: memberships.map(queryOwnChildren) });
    const [request, setRequest] = useState(null);
    const form = useSchemaForm(requestDeletionSchema, {
        includesChildren: false,
        closures: academies.map(({ id }) => ({ academyId: id, typedName: '' })),
    });
    const { control } = form;
    const explanation = ['erased', 'kept', 'timing'].map((topic) => ({
        title: t(`deletion.${topic}.title`),
        body: t(`deletion.${topic}.body`, { dayCount: ERASURE_DELAY_DAYS }),
    }));

    return (
        <>
            <ScrollBody gap="lg">
                <TextSections sections={explanation} />
                {data?.allChildren.length > 0 && (
                    <FormField
                        control={control}
                        name="includesChildren"
                        label={t('deletion.scope')}
                    >
                        {({ value, onChange }) => (
                            <RowGroup>
                                <ChoiceRow
                                    role="radio"
                                    title={t('deletion.accountOnly')}
                                    subtitle={t('deletion.accountOnlyHint')}
                                    isSelected={!value}
                                    onPress={() => onChange(false)}
                                />
                                <ChoiceRow
                                    role="radio"
                                    title={t('deletion.withChildren')}
                                    subtitle={t('deletion.withChildrenHint')}
                                    isSelected={value}
                                    onPress={() => onChange(true)}
                                />
                            </RowGroup>
                        )}
                    </FormField>
                )}
                {academies.map((academy, index) => (
                    <ClosureFields
                        key={academy.id}
                        control={control}
                        academy={academy}
                        index={index}
                    />
                ))}
            </ScrollBody>
            <Footer>
                <Button
                    variant="destructiveSecondary"
                    label={t('deletion.request')}
                    onPress={form.handleSubmit((values) => setRequest(values))}
                />
            </Footer>
            {request && (
                <ConfirmSheet
                    title={t('deletion.confirmTitle')}
                    message={t('deletion.confirmMessage', { email, dayCount: ERASURE_DELAY_DAYS })}
                    confirmLabel={t('deletion.request')}
                    perform={requestDeletion}
                    input={request}
                    successMessage={t('deletion.requested')}
                    onClose={() => setRequest(null)}
                />
            )}
        </>
    );
};

export default DeletionForm;
