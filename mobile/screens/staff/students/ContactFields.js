import { MAX_CONTACT_COUNT } from '@madang/domain/students/schemas';
import { useFieldArray } from 'react-hook-form';

import { Button, Card, HintText, Section, TextField } from '../../../components';
import { useText } from '../../../src/hooks/useText';

export const EMPTY_CONTACT = { name: '', phone: '' };

const ContactFields = ({ control, hasLinkedGuardians }) => {
    const { t } = useText();
    const { fields, append, remove } = useFieldArray({ control, name: 'contacts' });
    return (
        <Section title={t('students.guardians')}>
            {hasLinkedGuardians && <HintText>{t('students.linkedGuardiansHint')}</HintText>}
            {fields.map(({ id }, index) => (
                <Card key={id}>
                    <TextField
                        control={control}
                        name={`contacts.${index}.name`}
                        kind="name"
                        label={t('fields.parentName')}
                    />
                    <TextField
                        control={control}
                        name={`contacts.${index}.phone`}
                        kind="phone"
                        label={t('fields.phone')}
                    />
                    <Button
                        isSmall
                        variant="destructiveText"
                        label={t('students.removeGuardian')}
                        onPress={() => remove(index)}
                    />
                </Card>
            ))}
            {fields.length < MAX_CONTACT_COUNT && (
                <Button
                    isSmall
                    variant="accent"
                    icon="plus"
                    label={t('students.addGuardian')}
                    onPress={() => append(EMPTY_CONTACT)}
                />
            )}
        </Section>
    );
};

export default ContactFields;
