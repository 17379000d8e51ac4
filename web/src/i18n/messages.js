import enCommon from './en/common.json' with { type: 'json' };
import enConsole from './en/console.json' with { type: 'json' };
import enErrors from './en/errors.json' with { type: 'json' };
import enPublic from './en/public.json' with { type: 'json' };
import enRoster from './en/roster.json' with { type: 'json' };
import enWorkbooks from './en/workbooks.json' with { type: 'json' };
import koCommon from './ko/common.json' with { type: 'json' };
import koConsole from './ko/console.json' with { type: 'json' };
import koErrors from './ko/errors.json' with { type: 'json' };
import koPublic from './ko/public.json' with { type: 'json' };
import koRoster from './ko/roster.json' with { type: 'json' };
import koWorkbooks from './ko/workbooks.json' with { type: 'json' };

export const MESSAGES = {
    en: { ...enCommon, ...enConsole, ...enErrors, ...enPublic, ...enRoster, ...enWorkbooks },
    ko: { ...koCommon, ...koConsole, ...koErrors, ...koPublic, ...koRoster, ...koWorkbooks },
};
