/* global afterAll */
const { deleteTestStorage } = require('../platform/testStorage');

afterAll(deleteTestStorage);
