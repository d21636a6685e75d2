language: arabic
english: English and French are widely spoken in Beirut.
weekend: [6, 7]
money:
  cards: Many places refuse cards, so do not rely on them.
  cash: Bring clean US dollar notes, which are used for almost everything.
tipping:
  restaurants: Leave 10 to 15% in cash.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "112", ambulance: "140", fire: "175" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: No vaccinations are required. Hepatitis A and typhoid vaccines are usually advised.
  care: Private hospitals are good but want cash first. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies can run short. Bring all the medicine that you will need.
customs:
  greeting: People mix marhaba, bonjour and hi.
  dining: Mezze are shared, and people compete to pay.
  dress: Beirut dresses up, while Tripoli and the south are conservative.
  shopHours: Many shops shut on Sundays.
  alcohol: The drinking age is 18. Alcohol is widely sold outside conservative areas.
  manners:
    - Any sign of a visit to Israel can lead to detention.
    - Take no photographs near checkpoints or in Beirut's southern suburbs.
safety:
  overview: Air strikes and clashes occur, and the airport can close suddenly.
  night: Power cuts leave streets dark, so take a booked taxi.
  tips:
    - Keep away from the south, the Bekaa Valley and the Syrian border.
    - Stay on paths, because of unexploded weapons.
advisory:
  score: 4
  reason: The main concerns are armed conflict and unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/lebanon", asOf: 2026-08 }
transport:
  taxis: Book a taxi from a known firm rather than sharing a service cab.
  driving: Traffic keeps to the right. Traffic lights often fail.
