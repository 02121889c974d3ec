import {TOGGLE_ROWS} from './rows/toggleRows';
import {testFaultRows} from './testFaultRows';

testFaultRows(TOGGLE_ROWS);
