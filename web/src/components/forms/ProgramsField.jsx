import { MAX_PROGRAM_COUNT } from '@madang/domain/academies/schemas';
import { ActionIcon, Button, Group, Input, Stack, TextInput } from '@mantine/core';
import { mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import difference from 'lodash/difference.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Icon from '../Icon.jsx';

/** Edits the form's `programs`: common ones are added with one click, and any can be typed. */
const ProgramsField = () => {
    const { t } = useTranslation();
    const { field, fieldState } = useController({ name: 'programs' });
    const { value: programs, onChange } = field;
    const suggestions = difference(t('programs.suggestions').split(', '), programs);

    const describeError = (error) => error?.message && t(`errors.${error.message}`);
    const getAddButtonProps = (program) => ({
        size: 'sm',
        radius: 'xl',
        leftSection: <Icon path={mdiPlus} size={16} />,
        onClick: () => onChange([...programs, program]),
    });

    return (
        <Input.Wrapper
            role="group"
            size="md"
            label={t('programs.label')}
            labelElement="div"
            aria-label={t('programs.label')}
            error={describeError(fieldState.error)}
        >
            <Stack gap="xs" mb="xs">
                {programs.map((program, index) => (
                    <Group key={index} gap="xs" align="start">
                        <TextInput
                            flex={1}
                            aria-label={t('programs.name', { number: index + 1 })}
                            autoFocus={program === ''}
                            value={program}
                            error={describeError(fieldState.error?.[index])}
                            onChange={({ target }) => onChange(programs.with(index, target.value))}
                        />
                        <ActionIcon
                            variant="subtle"
                            color="neutral"
                            size={48}
                            aria-label={t('programs.remove', { program })}
                            onClick={() => onChange(programs.toSpliced(index, 1))}
                        >
                            <Icon path={mdiTrashCanOutline} />
                        </ActionIcon>
                    </Group>
                ))}
                {programs.length < MAX_PROGRAM_COUNT && (
                    <Group gap="xs" mt={4}>
                        {suggestions.map((program) => (
                            <Button key={program} variant="default" {...getAddButtonProps(program)}>
                                {program}
                            </Button>
                        ))}
                        <Button ref={field.ref} variant="light" {...getAddButtonProps('')}>
                            {t('programs.addOther')}
                        </Button>
                    </Group>
                )}
            </Stack>
        </Input.Wrapper>
    );
};

export default ProgramsField;
