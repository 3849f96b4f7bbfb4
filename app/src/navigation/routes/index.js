import account from './account';
import activity from './activity';
import chat from './chat';
import clubs from './clubs';
import friends from './friends';
import hosting from './hosting';
import join from './join';

/** Every screen above the tabs, as `{name, component, path}`. */
export const routes = [...account, ...activity, ...chat, ...clubs, ...friends, ...hosting, ...join];
