export async function loadSampleWorld() {}
