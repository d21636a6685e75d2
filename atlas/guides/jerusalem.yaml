name: Jerusalem
aka: [Yerushalayim, Al-Quds]
depth: short
country: IL
region: middle-east
timeZone: Asia/Jerusalem
at: [31.7790, 35.2220]
categories: [city]
tagline: Three faiths inside one wall
expect: "The holy places of Jews, Christians and Muslims lie minutes apart in a city claimed by both Israelis and Palestinians. Most countries regard the east, including the Old City, as occupied. The west stops from Friday afternoon to Saturday night and on Jewish holidays. Governments have repeatedly advised against travel because of war and attacks, so check current advice."
highlights: [The Western Wall as the Sabbath begins, Early morning in the Holy Sepulchre, The golden dome from the Mount of Olives]
bestMonths: [3, 4, 5, 10, 11]
nights: [3, 4]
climate:
  highC: [12, 13, 17, 22, 26, 28, 29, 30, 28, 25, 19, 14]
  lowC: [6, 7, 9, 12, 16, 18, 20, 20, 19, 17, 12, 8]
  rainDays: [9, 9, 6, 3, 1, 0, 0, 0, 0, 2, 5, 7]
transport: { mode: bus, kmh: 16, accessMinutes: 11, advice: "The Old City is all steps and walking. Buses and trams take a Rav-Kav card or a payment app, and mostly stop for the Sabbath, when taxis still run." }
areas:
  - { name: Old City, at: [31.7770, 35.2315], stay: true, about: "Four quarters within Ottoman walls." }
  - { name: City centre, at: [31.7830, 35.2160], stay: true, about: "Jaffa Road and the market." }
  - { name: Mount of Olives, at: [31.7780, 35.2430], about: "Churches and graves across the Kidron valley." }
  - { name: Western hills, at: [31.7690, 35.1890], about: "National museums and memorials." }
hubs:
  - { name: Ben Gurion Airport, is: airport, code: TLV, at: [32.0005, 34.8707], by: train, minutes: 55, how: "Trains run to Yitzhak Navon station except on the Sabbath." }
dishes:
  - { name: hummus, for: meal, diets: [vegetarian, vegan], about: "Served warm as a morning meal, with raw onion." }
  - { name: Jerusalem mixed grill, for: meal, about: "Chicken hearts and livers seared with onion, in pitta." }
  - { name: ka'ak, for: snack, diets: [vegetarian], about: "A long sesame loaf with a twist of za'atar." }
sights:
  - { name: Western Wall, aka: [Kotel], is: landmark, area: Old City, at: [31.7767, 35.2344], fame: 5, minutes: 45, tags: [religion, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Prayers pressed between Herod's stones", about: "Men and women approach separately, and cameras are barred on the Sabbath." }
  - { name: Church of the Holy Sepulchre, is: church, area: Old City, at: [31.7784, 35.2297], fame: 5, minutes: 80, tags: [religion, history], setting: indoor, price: 0, hours: "06:00-19:00",
      why: "Calvary and the tomb under one roof", about: "Six denominations share its dark chapels by strict timetable." }
  - { name: Dome of the Rock, aka: [Temple Mount, Al-Aqsa, Haram al-Sharif], is: mosque, area: Old City, at: [31.7762, 35.2348], fame: 5, minutes: 75, tags: [religion, architecture], setting: outdoor, price: 0, hours: "Su-Th 07:30-10:30", best: morning,
      why: "Gold and blue tile on a sacred terrace", about: "Non-Muslims use the ramp by the Western Wall and stay outside the buildings.", tip: "Bring a passport and no religious objects. It can close without notice." }
  - { name: Yad Vashem, is: museum, area: Western hills, at: [31.7742, 35.1755], fame: 5, minutes: 180, tags: [history], setting: indoor, price: 0, hours: "Su-Th 09:00-16:00; Fr 09:00-13:00", book: required, kids: no,
      why: "The Holocaust, told name by name", about: "The history museum cuts through the hill and does not admit children under ten." }
  - { name: Israel Museum, is: museum, area: Western hills, at: [31.7722, 35.2042], fame: 4, minutes: 170, tags: [history, art], setting: mixed, price: 2, hours: "Mo,Th,Sa 10:00-16:00; Tu 16:00-20:00; Fr 10:00-14:00",
      why: "The Dead Sea Scrolls", about: "A huge outdoor model shows the city just before Rome destroyed it." }
  - { name: Mount of Olives viewpoint, is: viewpoint, area: Mount of Olives, at: [31.7757, 35.2432], fame: 4, minutes: 35, tags: [views, religion], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The whole walled city at once", about: "Jewish graves cover the slope below the terrace." }
  - { name: Gethsemane, aka: [Church of All Nations], is: church, area: Mount of Olives, at: [31.7793, 35.2397], fame: 4, minutes: 35, tags: [religion, nature], setting: mixed, price: 0, hours: "08:00-12:00,14:00-17:00",
      why: "Olive trees some nine centuries old", about: "Violet windows keep the church beside them in permanent dusk." }
  - { name: Via Dolorosa, is: quarter, area: Old City, at: [31.7803, 35.2340], fame: 4, minutes: 50, tags: [religion, history], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "The Stations of the Cross, among shops", about: "Franciscans lead a procession on Friday afternoons." }
  - { name: Tower of David, is: castle, area: Old City, at: [31.7761, 35.2280], fame: 4, minutes: 100, tags: [history, views], setting: mixed, price: 2, hours: "Su-Th 09:00-16:00; Fr,Sa 09:00-14:00", kids: great,
      why: "Get the centuries in order first", about: "The citadel by Jaffa Gate houses the city's history museum." }
  - { name: Mahane Yehuda Market, is: market, area: City centre, at: [31.7853, 35.2123], fame: 4, minutes: 70, tags: [food, local-life], setting: mixed, price: 0, hours: "Su-Th 08:00-19:00; Fr 08:00-14:30", best: morning,
      why: "Halva wheels and hot rugelach", about: "The crush peaks on Friday before the horn sounds." }
  - { name: Ramparts Walk, is: activity, area: Old City, at: [31.7767, 35.2276], fame: 3, minutes: 70, tags: [views, history], setting: outdoor, price: 1, hours: "Sa-Th 09:00-16:00", effort: moderate, kids: great,
      why: "Look into gardens from the battlements", about: "Two one-way routes follow Suleiman's wall." }
  - { name: Biblical Zoo, aka: [Jerusalem Biblical Zoo], is: zoo, area: Western hills, at: [31.7465, 35.1770], fame: 2, minutes: 150, tags: [animals, nature], setting: outdoor, price: 2, hours: "09:00-16:00; Sa 10:00-16:00", kids: great,
      why: "Oryx and fallow deer on a hillside", about: "It breeds animals that have vanished from the region." }
  - { name: Ben Yehuda Street, is: quarter, area: City centre, at: [31.7815, 35.2175], fame: 2, minutes: 45, tags: [local-life, nightlife], setting: outdoor, price: 0, hours: "Su-Th 10:00-23:00; Sa 20:30-23:30", best: evening,
      why: "Street musicians and late falafel", about: "The stone lanes of Nahalat Shiva branch off its lower end." }
eateries:
  - { name: Abu Shukri, area: Old City, at: [31.7795, 35.2325], cuisine: [palestinian], price: 1, serves: [breakfast, lunch], diets: [vegetarian, vegan, halal], hours: "09:00-16:00",
      why: "Hummus by the fifth station" }
  - { name: Azura, area: City centre, at: [31.7853, 35.2113], cuisine: [middle-eastern], price: 2, serves: [lunch], diets: [kosher], hours: "Su-Th 09:30-16:00; Fr 09:00-14:00",
      why: "Stews simmered on paraffin stoves" }
  - { name: Machneyuda, area: City centre, at: [31.7857, 35.2106], cuisine: [israeli], price: 4, serves: [lunch, dinner], hours: "Su-Th 12:30-16:00,18:30-23:00", book: required, kids: dull,
      why: "Market cooking at party volume" }
  - { name: Armenian Tavern, area: Old City, at: [31.7752, 35.2288], cuisine: [armenian], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-21:30",
      why: "Grills in a tiled Crusader cellar" }
  - { name: Tmol Shilshom, area: City centre, at: [31.7806, 35.2200], cuisine: [cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, kosher], hours: "Su-Th 09:00-22:00; Fr 09:00-13:30",
      why: "Shakshuka among bookshelves" }
