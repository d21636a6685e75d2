language: armenian
english: Young people in Yerevan speak English, and Russian is understood everywhere.
weekend: [6, 7]
money:
  cards: Cards work in most of Yerevan.
  cash: Carry dram for villages, markets and minibuses.
tipping:
  restaurants: A 10% service charge is common, and a little more in cash is welcome.
  taxis: Round a taxi fare up.
  hotels: Give a porter 500 to 1,000 dram.
emergency: { police: "112", ambulance: "112", fire: "112", note: 911 also works. }
health:
  isTapWaterSafe: false
  water: Yerevan's tap water comes from springs and locals drink it, but bottled is safer elsewhere.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Care is adequate in Yerevan and basic elsewhere. Expect to pay first and claim on your insurance.
  pharmacies: Many Yerevan pharmacies open all night.
customs:
  greeting: Shake hands and say barev dzez.
  dining: Dishes are shared, and hosts keep filling your plate.
  dress: Dress modestly in churches.
  shopHours: Shops open daily from about 10 am until late.
  alcohol: The drinking age is 18.
  manners:
    - The genocide and Karabakh are painful subjects.
    - People leave a church facing the altar.
safety:
  overview: Crime is low, but areas along the Azerbaijani border are unsafe.
  night: Central Yerevan is busy and safe late.
  tips:
    - Check your route if it runs near the eastern border.
    - The land borders with Türkiye and Azerbaijan have long been closed.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/armenia", asOf: 2026-08 }
transport:
  taxis: Use the GG or Yandex Go apps.
  driving: Traffic keeps to the right. Expect potholes and many speed cameras.
  trains: A sleeper train links Yerevan and Tbilisi.
