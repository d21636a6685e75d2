english: English is official, and Kriol and Spanish are widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in tourist businesses.
  cash: US dollars are accepted at two Belize dollars to one.
tipping:
  restaurants: Restaurants often add 10 to 15% for service. Leave that much if they do not.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day.
  care: Care is limited outside Belize City. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in the main towns.
customs:
  greeting: Say good morning before asking anything.
  dining: Lobster and conch are served only in season.
  dress: Dress is casual.
  shopHours: Many shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - Do not touch coral or take Maya artefacts.
safety:
  overview: The cayes are mostly calm, but southern Belize City has gang violence.
  night: Take a taxi after dark.
  tips:
    - Hurricane season runs from June to November.
advisory:
  score: 2
  reason: The main concern is violent crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/belize", asOf: 2026-08 }
transport:
  taxis: Licensed taxis have green plates. Agree the fare before you get in.
  driving: Traffic keeps to the right. Watch for speed bumps.
