import {SETTINGS_ROWS} from './rows/settingsRows';
import {testFaultRows} from './testFaultRows';

testFaultRows(SETTINGS_ROWS);
