import enCommon from './en/common.json' with { type: 'json' };
import enConsole from './en/console.json' with { type: 'json' };
import enErrors from './en/errors.json' with { type: 'json' };
import koCommon from './ko/common.json' with { type: 'json' };
import koConsole from './ko/console.json' with { type: 'json' };
import koErrors from './ko/errors.json' with { type: 'json' };

export const MESSAGES = {
    en: { ...enCommon, ...enConsole, ...enErrors },
    ko: { ...koCommon, ...koConsole, ...koErrors },
};
