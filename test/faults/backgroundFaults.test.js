import {BACKGROUND_ROWS} from './rows/backgroundRows';
import {testFaultRows} from './testFaultRows';

testFaultRows(BACKGROUND_ROWS);
