import { defineShardTest } from './defineShardTest';

defineShardTest(4);
