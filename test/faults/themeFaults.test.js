import {THEME_ROWS} from './rows/themeRows';
import {testFaultRows} from './testFaultRows';

testFaultRows(THEME_ROWS);
