import { defineShardTest } from './defineShardTest';

defineShardTest(2);
