import {
    MAX_ROSTER_ROW_COUNT,
    REQUIRED_ROSTER_FIELDS,
    ROSTER_FIELDS,
} from '@madang/domain/roster/schemas';
import { Badge, Button, FileButton, Group, SimpleGrid, Text, Textarea } from '@mantine/core';
import { useDisclosure, useInputState } from '@mantine/hooks';
import { mdiFileExcelOutline } from '@mdi/js';
import difference from 'lodash/difference.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card.jsx';
import FailureNotice from '../../components/FailureNotice.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useAction } from '../../hooks/useAction.js';
import {
    assertFileSize,
    MAX_FILE_MEGABYTES,
    readFileSheets,
    readTextSheets,
} from '../../roster/readSheets.js';
import { extractTables } from '../../roster/tables.js';
import { downloadWorkbook } from '../../workbooks/downloadWorkbook.js';
import { buildTemplateSheets } from '../../workbooks/register.js';
import { writeWorkbook } from '../../workbooks/workbook.js';
import classes from './import.module.css';

/** Includes .xls, so that its owner can choose it and learn how to convert it. */
const ACCEPTED_EXTENSIONS = '.xlsx,.xlsm,.xls,.csv,.tsv,.txt';

const FIELD_GROUPS = [
    { name: 'required', color: 'primary', fields: REQUIRED_ROSTER_FIELDS },
    {
        name: 'optional',
        color: 'neutral',
        fields: difference(ROSTER_FIELDS, REQUIRED_ROSTER_FIELDS),
    },
];

const FileSource = ({ onRead }) => {
    const { t } = useTranslation();
    const [isDragging, dragging] = useDisclosure();
    const resetInput = useRef(null);

    const upload = useAction(async (file) => {
        assertFileSize(file.size);
        const sheets = await readFileSheets(await file.arrayBuffer(), file.name);
        onRead({ name: file.name, tables: extractTables(sheets) });
    });
    const selectFile = (file) => {
        if (file) {
            upload.run(file);
            // Otherwise choosing the same file again, once it is corrected, fires no event.
            resetInput.current();
        }
    };
    const handleDragOver = (event) => {
        event.preventDefault();
        dragging.open();
    };
    const handleDrop = (event) => {
        event.preventDefault();
        dragging.close();
        selectFile(event.dataTransfer.files[0]);
    };

    return (
        <>
            <FailureNotice failure={upload.failure} />
            <div
                className={classes.dropZone}
                data-active={isDragging}
                onDragOver={handleDragOver}
                onDragLeave={dragging.close}
                onDrop={handleDrop}
            >
                <StatusMessage
                    icon={mdiFileExcelOutline}
                    title={t('import.dropTitle')}
                    body={t('import.dropBody', {
                        megabytes: MAX_FILE_MEGABYTES,
                        rowCount: MAX_ROSTER_ROW_COUNT,
                    })}
                >
                    <FileButton
                        accept={ACCEPTED_EXTENSIONS}
                        resetRef={resetInput}
                        onChange={selectFile}
                    >
                        {(props) => (
                            <Button {...props} loading={upload.isPending}>
                                {t('import.chooseFile')}
                            </Button>
                        )}
                    </FileButton>
                </StatusMessage>
            </div>
        </>
    );
};

const PasteSource = ({ onRead }) => {
    const { t } = useTranslation();
    const [text, setText] = useInputState('');
    const paste = useAction(() =>
        onRead({ name: t('import.pastedCells'), tables: extractTables(readTextSheets(text)) }),
    );

    return (
        <Card title={t('import.pasteTitle')} description={t('import.pasteBody')}>
            <Textarea
                aria-label={t('import.pastedCells')}
                rows={4}
                wrap="off"
                value={text}
                onChange={setText}
            />
            <FailureNotice failure={paste.failure} />
            <Button variant="default" mt="auto" onClick={paste.run}>
                {t('import.readPasted')}
            </Button>
        </Card>
    );
};

const TemplateCard = () => {
    const { t } = useTranslation();
    const downloadTemplate = async () =>
        downloadWorkbook(await writeWorkbook(buildTemplateSheets({ t })), t('import.templateName'));

    return (
        <Card title={t('import.templateTitle')} description={t('import.templateBody')}>
            {FIELD_GROUPS.map(({ name, color, fields }) => (
                <Group key={name} gap={6}>
                    <Text w="100%" size="xs" fw={700} c="dimmed">
                        {t(`import.${name}`)}
                    </Text>
                    {fields.map((field) => (
                        <Badge key={field} color={color}>
                            {t(`rosterFields.${field}`)}
                        </Badge>
                    ))}
                </Group>
            ))}
            <Button variant="default" mt="auto" onClick={downloadTemplate}>
                {t('import.downloadTemplate')}
            </Button>
        </Card>
    );
};

/** Calls `onRead` with `{ name, tables }` for the file or the cells that the operator supplies. */
const SourceStep = ({ onRead }) => (
    <>
        <FileSource onRead={onRead} />
        <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="lg">
            <PasteSource onRead={onRead} />
            <TemplateCard />
        </SimpleGrid>
    </>
);

export default SourceStep;
