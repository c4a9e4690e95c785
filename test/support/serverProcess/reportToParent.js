// Preloaded by `forkProcess`. The process exits when its parent disconnects or dies.
process.on('disconnect', () => process.exit());
process.on('message', () => {
  const {maxRSS, userCPUTime, systemCPUTime} = process.resourceUsage();
  process.send({peakRssBytes: maxRSS * 1024, cpuMs: (userCPUTime + systemCPUTime) / 1000});
});
process.channel.unref();
