english: English is official and widely spoken.
weekend: [6, 7]
money:
  cards: Only larger hotels take cards.
  cash: The US dollar is the currency, and cash machines are few.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "911", ambulance: "911", fire: "911", note: "Numbers vary by state, so ask your hotel." }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Supplies are limited. Bring all the medicine that you will need.
customs:
  greeting: Greet elders first.
  dining: Accept food when it is offered.
  dress: Women should cover their thighs.
  shopHours: Most shops shut on Sundays.
  alcohol: Rules vary by state, and Kosrae is dry on Sundays.
  manners:
    - Land and reefs are private, so ask first.
safety:
  overview: Crime is low, though higher in Chuuk.
  night: Stay in after dark on Weno.
  tips:
    - Taking anything from a wreck is illegal.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/travelling/advisories", asOf: 2026-08 }
transport:
  taxis: Shared taxis are cheap.
  driving: Traffic keeps to the right. Roads are rough.
