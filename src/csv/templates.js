/** The rows of the example file of each kind. Its headers are the API's field names. */
export const TEMPLATES = {
  traffic: [
    ['periodStart', 'visitorsIn', 'avgDwellSec', 'area', 'sensor'],
    ['2025-03-17T09:00', '14', 95.5, '', 'Main door'],
    ['2025-03-17T09:00', '6', '80', '', 'Side door'],
    ['2025-03-17T09:15', '21', '102', '', 'Main door'],
    ['2025-03-17T09:15', '9', '74', '', 'Side door'],
  ],
  pos: [
    ['receiptNo', 'time', 'total', 'itemCount', 'register', 'area'],
    ['A-1001', '2025-03-17T09:21:07', 23.9, '2', '1', ''],
    ['A-1002', '2025-03-17T09:34:52', 8.5, '1', '2', ''],
    ['A-1003', '2025-03-17T09:48:15', 1149, '3', '1', ''],
  ],
};
