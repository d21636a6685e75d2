language: portuguese
english: Little English is spoken.
weekend: [6, 7]
money:
  cards: Only top hotels take foreign cards, and cash machines mostly refuse them.
  cash: Bring euros in cash.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Malaria occurs across the country, so take tablets. Hepatitis A and typhoid vaccines are usually advised. You need a yellow fever certificate if you come from a country where it occurs.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Supplies are limited. Bring all the medicine that you will need.
customs:
  greeting: Say bom dia to everyone.
  dining: Order meals ahead outside the capital.
  dress: Cover swimwear away from the beach.
  shopHours: Shops close for lunch and on Sundays.
  alcohol: Palm wine grows stronger through the day.
  manners:
    - Do not hand out sweets to children.
safety:
  overview: Crime is low.
  night: Streets are dark in power cuts.
  tips:
    - Ask about currents before swimming.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/sao-tome-and-principe", asOf: 2026-08 }
transport:
  taxis: Yellow taxis are shared. Agree the fare before you get in.
  driving: Traffic keeps to the right. The south needs four-wheel drive.
