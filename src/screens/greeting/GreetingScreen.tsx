export function GreetingScreen() {
  return null;
}
