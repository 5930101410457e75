import { defineShardTest } from './defineShardTest';

defineShardTest(3);
