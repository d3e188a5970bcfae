export function AtCragCard() {
  return null;
}
