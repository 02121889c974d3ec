import {TILE_ROWS} from './rows/tileRows';
import {testFaultRows} from './testFaultRows';

testFaultRows(TILE_ROWS);
