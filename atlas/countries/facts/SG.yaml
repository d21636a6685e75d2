english: English is the common language.
weekend: [6, 7]
money:
  cards: Contactless cards work almost everywhere, including buses and the MRT.
  cash: Keep some cash for hawker stalls.
  taxes: A price marked ++ has 10% service and 9% tax to come.
tipping:
  restaurants: There is no tipping, since restaurants add 10%.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about S$2 a bag.
emergency: { police: "999", ambulance: "995", fire: "995" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: You need a yellow fever certificate if you come from a country where it occurs. Dengue occurs, so use insect repellent by day.
  care: Care is excellent and costly.
  pharmacies: Guardian and Watsons are in most malls.
  medicines: Codeine, sleeping pills and ADHD medicines may need approval two weeks ahead. Drug trafficking carries the death penalty.
customs:
  greeting: Shake hands. Older people are called uncle or auntie.
  dining: A packet of tissues on a table means that it is taken. You must return your tray.
  dress: Dress is light and casual, but cover up in temples and mosques.
  shopHours: Shops open daily from 10 am to 10 pm.
  alcohol: The drinking age is 18. Public drinking is banned from 10.30 pm to 7 am.
  smoking: Vapes are illegal, and smoking is allowed only in marked areas.
  manners:
    - Littering, jaywalking and eating on the MRT are fined.
    - Chewing gum may not be imported.
safety:
  overview: Singapore is one of the safest cities in the world.
  night: It is safe to walk at any hour.
  tips:
    - Shelter from lightning in afternoon storms.
    - Vandalism and molestation are punished by caning.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/singapore", asOf: 2026-08 }
transport:
  taxis: Taxis are metered, and Grab and Gojek work.
  driving: Traffic keeps to the left. A car is costly and needless.
  trains: Tap a bank card in and out on the MRT.
