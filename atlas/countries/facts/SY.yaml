language: arabic
english: Some English is spoken in Damascus.
weekend: [5, 6]
money:
  cards: Do not count on any foreign card working.
  cash: Bring all your money in clean US dollars.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "112", ambulance: "110", fire: "113" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Cholera outbreaks occur.
  care: Many hospitals are damaged, and most insurance excludes Syria.
  pharmacies: Medicines run short. Bring all the medicine that you will need.
customs:
  greeting: Say marhaba, and let a woman offer her hand first.
  dining: Mezze are shared, and hosts press more on you.
  dress: Cover arms and legs.
  shopHours: Most shops close on Fridays.
  alcohol: Alcohol is sold mainly in Christian quarters.
  manners:
    - Do not ask about anyone's sect or politics.
    - Same-sex relations are illegal.
safety:
  overview: Fighting, kidnapping and sectarian violence continue.
  night: Do not drive between towns after dark.
  tips:
    - Unexploded weapons lie in ruins and fields.
advisory:
  score: 4
  reason: The main concerns are armed conflict and terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/syria", asOf: 2026-08 }
transport:
  taxis: Use a driver whom you know.
  driving: Traffic keeps to the right. Armed checkpoints are common.
