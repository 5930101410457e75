import { defineShardTest } from './defineShardTest';

defineShardTest(1);
