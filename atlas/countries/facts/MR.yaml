language: arabic
english: French is widely used, and English very little.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: Bring euros, and ask whether a price is in old or new ouguiyas.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "117", ambulance: "101", fire: "118" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Malaria occurs in the south and in Nouakchott. You need a yellow fever certificate if you come from a country where it occurs.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Fake medicines are common, so bring your own.
customs:
  greeting: Men and women do not shake hands.
  dining: Tea comes in three rounds.
  dress: Cover arms and legs.
  shopHours: Shops pause for Friday prayers.
  alcohol: Alcohol is illegal.
  manners:
    - Blasphemy and same-sex relations can carry the death penalty.
safety:
  overview: The Adrar is visited on tours, but the east and the Malian border are dangerous.
  night: Do not walk after dark.
  tips:
    - Carry many passport copies for checkpoints.
advisory:
  score: 3
  reason: The main concerns are terrorism and kidnapping.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/mauritania", asOf: 2026-08 }
transport:
  taxis: Agree the fare before you get in.
  driving: Traffic keeps to the right. Cross the desert only with a guide.
