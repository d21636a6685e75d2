language: french
english: French, Lingala and Swahili are spoken, and little English.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: US dollars are used widely, but notes must be new and unmarked.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "112", ambulance: "112", fire: "118", note: "Calls may go unanswered, and there is no reliable ambulance service." }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets. Check for Ebola and mpox notices.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Fake medicines are common, so bring your own.
customs:
  greeting: Shake hands, greeting elders first.
  dining: Avoid bushmeat.
  dress: People dress smartly.
  shopHours: Many shops shut on Sundays.
  alcohol: Beer is sold everywhere.
  manners:
    - Do not photograph soldiers, police, airports or government buildings.
safety:
  overview: The east is a war zone, and robbery and unrest occur in Kinshasa.
  night: Do not walk after dark.
  tips:
    - Robbers sometimes pose as police.
advisory:
  score: 4
  reason: The main concerns are armed conflict and crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/travelling/advisories", asOf: 2026-08 }
transport:
  taxis: Use a hired driver, never a street taxi.
  driving: Traffic keeps to the right. Most roads are impassable in the rains.
