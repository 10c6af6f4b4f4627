export * from '../../core/test/sampleFamily';
