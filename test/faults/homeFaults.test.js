import {HOME_ROWS} from './rows/homeRows';
import {testFaultRows} from './testFaultRows';

testFaultRows(HOME_ROWS);
