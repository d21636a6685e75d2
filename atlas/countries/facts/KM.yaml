language: french
english: Comorian is the everyday language, and little English is spoken.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: Bring euros in cash.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter a euro or two a bag.
emergency: { police: "17", ambulance: "7720373", fire: "18", note: "Calls may go unanswered, so ask your hotel for help." }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Malaria occurs across the country, so take tablets. Hepatitis A and typhoid vaccines are usually advised.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Supplies are limited. Bring all the medicine that you will need.
customs:
  greeting: Greet elders first.
  dining: Eat and pass food with your right hand.
  dress: Cover shoulders and knees.
  shopHours: Shops close for Friday prayers.
  alcohol: Only some hotels serve alcohol.
  manners:
    - Do not eat, drink or smoke in public by day during Ramadan.
    - Same-sex relations are illegal.
safety:
  overview: Crime is low, but protests flare up.
  night: Streets are unlit.
  tips:
    - Avoid small boats between the islands.
advisory:
  score: 2
  reason: The main concerns are unrest and poor emergency services.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/comoros", asOf: 2026-08 }
transport:
  taxis: Taxis are shared and cheap.
  driving: Traffic keeps to the right. Roads are badly potholed.
