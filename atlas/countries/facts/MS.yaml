english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Only some businesses take cards.
  cash: Carry East Caribbean dollars.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "999", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. It comes from springs.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. Dengue occurs, so use insect repellent by day.
  care: The hospital is small. Take insurance that covers a medical flight out.
  pharmacies: Supplies are limited. Bring all the medicine that you will need.
customs:
  greeting: Say good morning before asking anything.
  dining: Ring ahead for dinner.
  dress: Cover swimwear away from the beach.
  shopHours: Most shops shut on Sundays.
  alcohol: Rum shops are the local bars.
  manners:
    - Wave to people you pass.
safety:
  overview: Crime is rare, and the volcano is the main risk.
  night: Roads are unlit.
  tips:
    - Enter the exclusion zone only with a certified guide.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/montserrat", asOf: 2026-08 }
transport:
  taxis: Book taxis by phone.
  driving: Traffic keeps to the left. You need a local permit.
