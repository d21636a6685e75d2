english: English is official and widely spoken.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: US dollars are used widely. Bring small, clean notes.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "911", fire: "911", note: Calls may go unanswered. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Fake medicines are common, so bring your own.
customs:
  greeting: A handshake ends with a finger snap.
  dining: Food is very peppery.
  dress: Dress neatly.
  shopHours: Most shops shut on Sundays.
  alcohol: Beer is sold everywhere.
  manners:
    - Same-sex relations are illegal.
safety:
  overview: Robbery is common in Monrovia.
  night: Do not walk after dark.
  tips:
    - Rip currents are deadly.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/liberia", asOf: 2026-08 }
transport:
  taxis: Hire a driver through your hotel.
  driving: Traffic keeps to the right. Many roads are impassable from May to October.
