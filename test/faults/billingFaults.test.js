import {BILLING_ROWS} from './rows/billingRows';
import {testFaultRows} from './testFaultRows';

testFaultRows(BILLING_ROWS);
