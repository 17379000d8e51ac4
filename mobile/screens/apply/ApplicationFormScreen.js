import { consentSchema, createApplicationSchema } from '@madang/domain/admissions/schemas';
import { formatPhone } from '@madang/domain/formatters';
import pick from 'lodash/pick';
import { useState } from 'react';
import { z } from 'zod';

import {
    ActionBar,
    Button,
    DiscardGuard,
    Footer,
    Intro,
    Row,
    Screen,
    ScrollBody,
    SegmentBar,
} from '../../components';
import { submitApplication } from '../../src/api/applications';
import { useAction } from '../../src/hooks/useAction';
import { useTrackedApplications } from '../../src/hooks/useApplicant';
import { useBackButton } from '../../src/hooks/useBackButton';
import { useDraftId } from '../../src/hooks/useDraft';
import { useMembership } from '../../src/hooks/useMembership';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useText } from '../../src/hooks/useText';
import { useToday } from '../../src/hooks/useTime';
import ChildFields from './ChildFields';
import ConsentFields from './ConsentFields';
import GuardianFields from './GuardianFields';
import PreferenceFields from './PreferenceFields';

const EMPTY_FORM = {
    childName: '',
    birthDate: '',
    gender: 'unspecified',
    parentName: '',
    parentPhone: '',
    hasConsent: false,
    preferredSlots: [],
    needsShuttle: false,
    pickupAddress: '',
    note: '',
};

/** `fields` are validated before the next step. The last step validates the whole form. */
const STEPS = [
    { name: 'child', fields: ['childName', 'birthDate'] },
    { name: 'guardian', fields: ['parentName', 'parentPhone', 'hasConsent'] },
    { name: 'preferences' },
];

const createStepSchema = ({ fields }, today) => {
    const formSchema = createApplicationSchema(today).safeExtend({ hasConsent: consentSchema });
    return fields ? z.object(pick(formSchema.shape, fields)) : formSchema;
};

const ApplicationFormScreen = ({ navigation, route }) => {
    const { t } = useText();
    const { name: academyName, joinCode, programs } = route.params.academy;
    const member = useMembership()?.member;
    const id = useDraftId();
    const { trackApplication } = useTrackedApplications();
    const [stepIndex, setStepIndex] = useState(0);
    const step = STEPS[stepIndex];
    const form = useSchemaForm(createStepSchema(step, useToday()), {
        ...EMPTY_FORM,
        ...(member && { parentName: member.name, parentPhone: formatPhone(member.phone) }),
        program: programs[0],
    });
    const { control } = form;

    const action = useAction(submitApplication, {
        onSuccess: ({ ref, statusToken }, { application }) => {
            trackApplication({
                ...pick(application, ['childName', 'parentName', 'parentPhone']),
                ref,
                statusToken,
                academyName,
                hasInbox: Boolean(member),
            });
            navigation.replace('ApplicationStatus', { statusToken });
        },
    });
    const submitForm = form.handleSubmit(({ hasConsent, ...application }) =>
        action.run({ id, joinCode, hasConsent, application }),
    );
    const showNextStep = form.handleSubmit(() => setStepIndex(stepIndex + 1));
    const showPreviousStep = () => setStepIndex(stepIndex - 1);
    useBackButton(showPreviousStep, stepIndex > 0);

    const backButton = stepIndex > 0 && (
        <Button variant="secondary" label={t('common.back')} onPress={showPreviousStep} />
    );
    return (
        <Screen title={t('apply.formTitle', { academyName })}>
            <ScrollBody key={step.name} gap="lg">
                <SegmentBar
                    total={STEPS.length}
                    segments={[{ value: stepIndex + 1, color: 'primary' }]}
                    trackColor="outlineVariant"
                />
                <Intro
                    caption={t('apply.stepCounter', {
                        step: stepIndex + 1,
                        stepCount: STEPS.length,
                    })}
                    title={t(`apply.steps.${step.name}`, {
                        name: form.getValues('childName').trim(),
                    })}
                />
                {step.name === 'child' && <ChildFields control={control} />}
                {step.name === 'guardian' && <GuardianFields control={control} />}
                {step.name === 'guardian' && <ConsentFields control={control} />}
                {step.name === 'preferences' && (
                    <PreferenceFields control={control} programs={programs} />
                )}
            </ScrollBody>
            <Footer>
                {step.fields ? (
                    <Row>
                        {backButton}
                        <Button isFlexible label={t('common.next')} onPress={showNextStep} />
                    </Row>
                ) : (
                    <ActionBar action={action} label={t('apply.submit')} onPress={submitForm}>
                        {backButton}
                    </ActionBar>
                )}
            </Footer>
            <DiscardGuard form={form} action={action} />
        </Screen>
    );
};

export default ApplicationFormScreen;
