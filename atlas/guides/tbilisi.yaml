name: Tbilisi
aka: [Tiflis, თბილისი, Tbilissi]
depth: full
country: GE
region: europe
timeZone: Asia/Tbilisi
at: [41.6934, 44.8015]
categories: [city, hidden-gems]
tagline: Balconies, hot springs and amber wine
expect: >-
  Tbilisi fills a river gorge with wooden balconies, Persian-style baths and Soviet concrete, much of it propped up or peeling.
  Food and wine are generous and inexpensive, and the high Caucasus is three hours away.
  Pavements are broken, drivers do not stop and July is very hot.
  Keep clear of political protests near Parliament, where foreigners have been fined and detained, and check the entry rules on medical insurance.
highlights:
  - A scrub in a domed sulphur bath
  - The cable car over the old town
  - Khinkali eaten by hand
  - Wine made in buried clay jars
  - The church below Mount Kazbek
bestMonths: [5, 6, 9, 10]
nights: [3, 5]
climate:
  highC: [7, 9, 14, 19, 24, 29, 32, 32, 27, 20, 13, 8]
  lowC: [-1, 0, 3, 8, 13, 17, 20, 20, 15, 10, 4, 0]
  rainDays: [4, 4, 6, 8, 10, 8, 5, 5, 5, 6, 5, 4]
closingDays: Jan 1 off
transport:
  mode: taxi
  kmh: 20
  accessMinutes: 7
  advice: >-
    App taxis cost very little, while street taxis have no meters. The deep two-line metro and the buses take bank cards.
    Cross big roads by the underpasses. For churches, cover shoulders and legs; women also cover their hair.
  links:
    - [Mtatsminda, Rustaveli, cable-car, 30]
    - [Mtatsminda, Sololaki, cable-car, 30]
    - [Mtatsminda, Old Town, cable-car, 40]
    - [Mtatsminda, Vera, taxi, 25]
    - [Mtatsminda, Vake, taxi, 30]
    - [Mtatsminda, Chugureti, taxi, 30]
    - [Old Town, Avlabari, walk, 12]
areas:
  - { name: Old Town, aka: [Kala, Abanotubani], at: [41.6905, 44.8080], stay: true,
      about: "Churches, a mosque, synagogues and bathhouses packed under the fortress." }
  - { name: Sololaki, at: [41.6910, 44.7985], stay: true,
      about: "Merchants' mansions with painted stairwells, and many of the best restaurants." }
  - { name: Rustaveli, at: [41.6990, 44.7970], stay: true,
      about: "The Russian-era avenue of theatres and museums." }
  - { name: Avlabari, at: [41.6940, 44.8140],
      about: "The old Armenian quarter on the left-bank cliff." }
  - { name: Chugureti, aka: [Marjanishvili], at: [41.7110, 44.7990], stay: true,
      about: "Brick streets laid out by German settlers, running up to the station." }
  - { name: Vera, at: [41.7070, 44.7850],
      about: "A hillside of wine bars and small design shops." }
  - { name: Mtatsminda, at: [41.6945, 44.7835],
      about: "The mountain with the television tower." }
  - { name: Vake, at: [41.7060, 44.7500],
      about: "A prosperous district below a wooded slope." }
  - { name: Tbilisi Sea, at: [41.7700, 44.8100],
      about: "A reservoir beyond the northern housing estates." }
hubs:
  - { name: Tbilisi International Airport, is: airport, code: TBS, at: [41.6740, 44.9600], by: taxi, minutes: 35,
      how: "Order a car by app and ignore the touts, or take bus 337 to Freedom Square by day." }
  - { name: Tbilisi Central Station, is: station, at: [41.7210, 44.7995], by: metro, minutes: 20,
      how: "Station Square is three metro stops from Liberty Square." }
  - { name: Didube bus station, is: coach, at: [41.7500, 44.7790], by: metro, minutes: 28,
      how: "Minibuses for the mountains and the west leave from the market outside Didube metro." }
dishes:
  - { name: khinkali, for: meal, about: "Soup dumplings held by the knot, which is left on the plate." }
  - { name: khachapuri, for: meal, diets: [vegetarian], about: "Cheese bread, round in Imereti and boat-shaped with an egg in Adjara." }
  - { name: pkhali, for: snack, diets: [vegetarian, vegan], about: "Spinach or beetroot pounded with walnuts and garlic." }
  - { name: lobio, for: meal, diets: [vegetarian], about: "Herbed red beans in a clay pot, with cornbread and pickles." }
  - { name: mtsvadi, for: meal, about: "Pork skewers grilled over vine cuttings." }
  - { name: churchkhela, for: snack, diets: [vegetarian, vegan], about: "A string of nuts dipped in thickened grape juice." }
  - { name: qvevri wine, for: drink, about: "Tannic amber wine fermented with its skins in a buried jar." }
sights:
  - { name: Sulphur baths, aka: [Abanotubani, Chreli Abano, Orbeliani Baths], is: spa, area: Old Town, at: [41.6878, 44.8110], fame: 5, minutes: 80, tags: [wellness, history], setting: indoor, price: 3, hours: "09:00-23:00", book: advised, kids: dull,
      why: "The hot springs that named the city", about: "Private tiled rooms under brick domes are hired by the hour, with a hard scrub as an extra." }
  - { name: Narikala cable car, aka: [Narikala, Mother of Georgia, Kartlis Deda], is: ride, area: Avlabari, at: [41.6920, 44.8108], fame: 5, minutes: 70, tags: [views, history], setting: outdoor, price: 1, hours: "10:00-22:00", best: sunset, kids: great,
      why: "Over the roofs to the fortress ridge", about: "Cabins from Rike Park land between the old citadel and an aluminium woman holding wine and a sword.", tip: "The inside of the fortress may be shut for repairs, but the ridge path is open." }
  - { name: Old Town lanes, aka: [Old Tbilisi, Betlemi quarter], is: quarter, area: Old Town, at: [41.6893, 44.8060], fame: 5, minutes: 80, tags: [architecture, history, local-life], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Lacework balconies at odd angles", about: "Stairs climb from Meidan past shared courtyards to the terrace of Upper Betlemi church." }
  - { name: Holy Trinity Cathedral, aka: [Sameba], is: church, area: Avlabari, at: [41.6975, 44.8166], fame: 4, minutes: 50, tags: [religion, architecture], setting: mixed, price: 0, hours: "08:00-20:00; Su 12:30-20:00", effort: moderate,
      why: "The gold dome seen from everywhere", about: "Georgia's largest church was finished in 2004 at the top of a ceremonial stairway." }
  - { name: Museum of Georgia, aka: [Georgian National Museum, Simon Janashia Museum], is: museum, area: Rustaveli, at: [41.6960, 44.8002], fame: 4, minutes: 110, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 2,Jan 7 off",
      why: "Gold from the land of the Fleece", about: "Colchian jewellery fills the basement, and the top floor documents the Soviet occupation." }
  - { name: Mtatsminda Park, aka: [Tbilisi Funicular], is: viewpoint, area: Mtatsminda, at: [41.6947, 44.7855], fame: 4, minutes: 100, tags: [views, adventure], setting: outdoor, price: 1, hours: "11:00-22:00", best: sunset, kids: great,
      why: "A funicular to a clifftop funfair", about: "The railway of 1905 climbs to a terrace and a big wheel 300 metres above the streets." }
  - { name: Leaning clock tower, aka: [Gabriadze Clock Tower], is: landmark, area: Old Town, at: [41.6958, 44.8066], fame: 4, minutes: 20, tags: [art, architecture], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "An angel strikes the hour", about: "The puppeteer Rezo Gabriadze built it crooked on purpose, and a tiny show plays at noon and seven." }
  - { name: Bridge of Peace, aka: [Rike Park], is: landmark, area: Old Town, at: [41.6930, 44.8083], fame: 4, minutes: 25, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A glass canopy that ripples with light", about: "The footbridge of 2010 joins the old town to a riverside park." }
  - { name: Metekhi Church, is: church, area: Avlabari, at: [41.6902, 44.8112], fame: 4, minutes: 25, tags: [religion, views, history], setting: mixed, price: 0, hours: "09:00-18:00",
      why: "The founder's statue on the cliff", about: "A 13th-century church stands where King Vakhtang Gorgasali is said to have had his palace." }
  - { name: Dry Bridge Market, is: market, area: Rustaveli, at: [41.7010, 44.8030], fame: 4, minutes: 60, tags: [shopping, history], setting: outdoor, price: 0, hours: "10:30-17:00",
      why: "Soviet medals and drinking horns", about: "Sellers have spread family belongings on blankets here since the hard years of the 1990s." }
  - { name: Rustaveli Avenue, is: quarter, area: Rustaveli, at: [41.7005, 44.7960], fame: 4, minutes: 50, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Plane trees and a striped opera house", about: "Most turning points in modern Georgian history took place along these 1,500 metres." }
  - { name: Chronicle of Georgia, is: landmark, area: Tbilisi Sea, at: [41.7706, 44.8104], fame: 4, minutes: 50, tags: [art, views, history], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "Sixteen black pillars of kings", about: "Zurab Tsereteli's unfinished monument rises 30 metres from a windy hill." }
  - { name: Anchiskhati Basilica, is: church, area: Old Town, at: [41.6955, 44.8069], fame: 3, minutes: 20, tags: [religion, history, music], setting: indoor, price: 0, hours: "09:00-18:00",
      why: "The city's oldest church", about: "A dark 6th-century basilica known for the three-part chant of its Sunday choir." }
  - { name: Sioni Cathedral, is: church, area: Old Town, at: [41.6913, 44.8075], fame: 3, minutes: 25, tags: [religion, history], setting: indoor, price: 0, hours: "09:00-18:00; Su 12:30-18:00",
      why: "Keeper of St Nino's vine cross", about: "The former seat of the patriarch has been wrecked and rebuilt by turns since the 7th century." }
  - { name: Leghvtakhevi Waterfall, is: nature, area: Old Town, at: [41.6868, 44.8090], fame: 3, minutes: 25, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A gorge just behind the baths", about: "A walkway follows the stream under overhanging houses, though rockfall sometimes closes the last part." }
  - { name: National Botanical Garden, aka: [National Botanical Garden of Georgia], is: garden, area: Old Town, at: [41.6868, 44.8075], fame: 3, minutes: 90, tags: [nature], setting: outdoor, price: 1, hours: "09:00-17:30", effort: moderate,
      why: "A hidden valley behind the fortress", about: "Former royal gardens spread along a ravine with cypresses, bamboo and bridges." }
  - { name: Fabrika, is: nightlife, area: Chugureti, at: [41.7096, 44.8028], fame: 3, minutes: 85, tags: [nightlife, art, local-life], setting: mixed, price: 0, hours: "12:00-01:00", best: evening,
      why: "Bars round a sewing factory's yard", about: "Studios, a hostel and murals have taken over a Soviet garment works." }
  - { name: Aghmashenebeli Avenue, is: quarter, area: Chugureti, at: [41.7050, 44.8020], fame: 3, minutes: 40, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Pastel fronts and painted hallways", about: "The car-free southern end has been restored, and some entrance halls still have their murals." }
  - { name: National Gallery, aka: [Blue Gallery], is: gallery, area: Rustaveli, at: [41.6985, 44.7990], fame: 3, minutes: 55, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00; Jan 2,Jan 7 off",
      why: "Pirosmani's animals on black oilcloth", about: "The self-taught tavern painter hangs with the modernists who rediscovered him." }
  - { name: Georgian Museum of Fine Arts, is: gallery, area: Rustaveli, at: [41.6972, 44.7992], fame: 2, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Seventy years of Georgian painting", about: "A large private collection faces the Parliament building." }
  - { name: Dezerter Bazaar, is: market, area: Chugureti, at: [41.7235, 44.7925], fame: 3, minutes: 55, tags: [food, local-life], setting: mixed, price: 0, hours: "08:00-16:00", best: morning,
      why: "Cheese wheels, pickles and spice", about: "The sprawling main food market is named after soldiers who sold their kit here in the 1920s." }
  - { name: Open Air Museum of Ethnography, is: museum, area: Vake, at: [41.7020, 44.7440], fame: 3, minutes: 95, tags: [history, architecture], setting: outdoor, price: 1, hours: "Tu-Su 10:00-17:00", effort: moderate, daylight: true, kids: great,
      why: "Farmhouses from every province", about: "Carved wooden homes and a Svan tower are scattered up a hillside." }
  - { name: Turtle Lake, aka: [Kus Tba], is: nature, area: Vake, at: [41.7005, 44.7545], fame: 2, minutes: 60, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Pedalos above the summer heat", about: "A small lake with a running track, cafés and a pebble beach." }
  - { name: Vake Park, is: park, area: Vake, at: [41.7105, 44.7515], fame: 2, minutes: 45, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "A Soviet park on a grand axis", about: "Pines and play areas flank a long stair to the statue of Victory." }
  - { name: Gabriadze Theatre, aka: [Rezo Gabriadze Marionette Theatre], is: show, area: Old Town, at: [41.6959, 44.8064], fame: 3, minutes: 85, tags: [art, music], setting: indoor, price: 3, hours: "Th-Su 19:00-20:25; Aug off", book: required, kids: no,
      why: "Melancholy puppet plays for adults", about: "An 80-seat marionette theatre with English surtitles, meant for ages twelve and over." }
  - { name: Wine Factory N1, is: nightlife, area: Vera, at: [41.7085, 44.7795], fame: 2, minutes: 85, tags: [nightlife, food], setting: mixed, price: 0, hours: "17:00-01:00", best: evening, kids: no,
      why: "Cocktails in an 1890s winery", about: "A dozen bars and kitchens share the stone halls and their courtyard." }
  - { name: Vino Underground, is: activity, area: Sololaki, at: [41.6912, 44.8012], fame: 3, minutes: 70, tags: [food], setting: indoor, price: 2, hours: "14:00-23:00", kids: no,
      why: "Clay-jar wines poured by the growers", about: "A brick cellar set up by natural winemakers offers flights from small family plots." }
  - { name: Sololaki mansions, aka: [Gudiashvili Square, Kaleidoscope House], is: quarter, area: Sololaki, at: [41.6912, 44.8025], fame: 3, minutes: 50, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Oil-boom grandeur, gently collapsing", about: "Asatiani and Machabeli streets have iron gates and stained glass; people live here, so look quietly." }
  - { name: Freedom Square, aka: [Liberty Square], is: square, area: Sololaki, at: [41.6934, 44.8015], fame: 3, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "St George where Lenin stood", about: "A gilded dragon-slayer tops a column in front of the old city hall." }
  - { name: Great Synagogue, aka: [Great Synagogue of Tbilisi], is: synagogue, area: Old Town, at: [41.6900, 44.8073], fame: 2, minutes: 20, tags: [religion, history], setting: indoor, price: 0, hours: "Su-Th 10:00-17:00; Fr 10:00-14:00",
      why: "Two prayer halls in blue and gold", about: "Jews from Akhaltsikhe built it in brick at the turn of the 20th century." }
  - { name: Juma Mosque, aka: [Tbilisi Mosque], is: mosque, area: Old Town, at: [41.6873, 44.8100], fame: 2, minutes: 20, tags: [religion], setting: indoor, price: 0, hours: "10:00-18:00; Fr 15:00-18:00",
      why: "Sunni and Shia under one roof", about: "The two have prayed together here since the Soviet authorities demolished the other mosque." }
  - { name: Tbilisi History Museum, aka: [Karvasla], is: museum, area: Old Town, at: [41.6910, 44.8080], fame: 2, minutes: 45, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Old shopfronts in a caravanserai", about: "Models and costumes recall the trading city of the 19th century." }
  - { name: Meidan Bazaar, is: shop, area: Old Town, at: [41.6898, 44.8090], fame: 2, minutes: 20, tags: [shopping], setting: indoor, price: 0, hours: "10:00-22:00",
      why: "Souvenirs in a brick tunnel", about: "Tea, enamel and wine are sold under the old market square." }
  - { name: Mtatsminda Pantheon, is: landmark, area: Mtatsminda, at: [41.6958, 44.7888], fame: 2, minutes: 35, tags: [history, views], setting: outdoor, price: 0, hours: "10:00-17:00", effort: moderate, kids: dull,
      why: "Poets' graves halfway up the mountain", about: "Writers, and Stalin's mother, lie round St David's church by the funicular's middle stop." }
  - { name: Kashveti Church, is: church, area: Rustaveli, at: [41.6980, 44.7990], fame: 2, minutes: 15, tags: [religion, art], setting: indoor, price: 0, hours: "09:00-18:00",
      why: "Frescoes that cost the painter his job", about: "Lado Gudiashvili was expelled from the Party for decorating the apse in the 1940s." }
  - { name: State Silk Museum, is: museum, area: Chugureti, at: [41.7215, 44.7890], fame: 2, minutes: 50, tags: [science, history], setting: indoor, price: 1, hours: "Tu-Su 11:00-17:00",
      why: "Five thousand cocoons in oak cases", about: "A silkworm research station of the 1880s, restored with its library and furniture." }
  - { name: Museum of Illusions, is: museum, area: Old Town, at: [41.6898, 44.8055], fame: 1, minutes: 45, tags: [science], setting: indoor, price: 2, hours: "11:00-19:00", kids: great,
      why: "Trick photographs for children", about: "A few rooms of false perspective on Betlemi Street." }
  - { name: Dedaena Park, is: park, area: Rustaveli, at: [41.7003, 44.8040], fame: 1, minutes: 30, tags: [local-life, nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Skaters and swings by the river", about: "Its monument recalls the 1978 protest that kept Georgian as the official language." }
eateries:
  - { name: Barbarestan, area: Chugureti, at: [41.7150, 44.7940], cuisine: [georgian], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "14:00-23:00", book: advised,
      why: "Recipes from a duchess's 1874 book" }
  - { name: Shavi Lomi, area: Chugureti, at: [41.7105, 44.8065], cuisine: [georgian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "13:00-23:00", book: advised,
      why: "A bowl of starters in a cat-filled yard" }
  - { name: Mapshalia, area: Chugureti, at: [41.7125, 44.7955], cuisine: [georgian], price: 1, serves: [lunch, dinner], hours: "11:00-21:00",
      why: "Fiery Megrelian food in a basement" }
  - { name: Ezo, area: Sololaki, at: [41.6908, 44.7985], cuisine: [georgian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 13:00-22:30", kids: great,
      why: "Farm produce under the washing lines" }
  - { name: Salobie Bia, area: Rustaveli, at: [41.6998, 44.7970], cuisine: [georgian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:30",
      why: "Beans, tomato salad and garlic chicken" }
  - { name: Keto and Kote, area: Vera, at: [41.7055, 44.7890], cuisine: [georgian], price: 3, serves: [dinner], diets: [vegetarian], hours: "16:00-23:30", book: advised,
      why: "A glazed veranda up a hidden lane" }
  - { name: Sofia Melnikova's Fantastic Douqan, area: Rustaveli, at: [41.7003, 44.7985], cuisine: [georgian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00",
      why: "Khinkali behind the literature museum" }
  - { name: Café Leila, area: Old Town, at: [41.6952, 44.8067], cuisine: [georgian, vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-22:30",
      why: "Meatless plates under Persian stucco" }
  - { name: Café Gabriadze, area: Old Town, at: [41.6957, 44.8065], cuisine: [georgian, cafe], price: 2, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "11:00-23:00",
      why: "Tables painted by the puppet master" }
  - { name: Samikitno Meidan, aka: [Machakhela], area: Old Town, at: [41.6900, 44.8092], cuisine: [georgian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-02:00", kids: great,
      why: "Every khachapuri, at almost any hour" }
  - { name: Pasanauri, area: Rustaveli, at: [41.7030, 44.7905], cuisine: [georgian], price: 1, serves: [lunch, dinner], hours: "11:00-23:00",
      why: "Mountain-style dumplings by the dozen" }
  - { name: Zakhar Zakharich, area: Rustaveli, at: [41.7020, 44.8025], cuisine: [georgian], price: 1, serves: [lunch, dinner], hours: "11:00-22:30",
      why: "Hand-rolled khinkali by the flea market" }
  - { name: Café Stamba, area: Vera, at: [41.7057, 44.7875], cuisine: [georgian, international], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-24:00",
      why: "All-day dining in a Soviet print works" }
  - { name: Funicular restaurant complex, aka: [Puri Guliani], area: Mtatsminda, at: [41.6948, 44.7862], cuisine: [georgian, bakery], price: 2, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "13:00-23:00", kids: great,
      why: "Custard doughnuts at the top station" }
  - { name: Mama Terra, area: Rustaveli, at: [41.6985, 44.7945], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Tu-Su 12:00-20:00",
      why: "Vegan bowls as a rest from cheese" }
  - { name: Rachis Ubani, area: Vake, at: [41.7015, 44.7480], cuisine: [georgian], price: 2, serves: [lunch, dinner], hours: "12:00-22:00",
      why: "Ham and bean bread on a timber balcony" }
dayTrips:
  - name: Mtskheta
    at: [41.8425, 44.7210]
    by: taxi
    minutes: 40
    around: taxi
    how: "Take a taxi that will wait at Jvari, or a minibus from Didube to the town."
    about: "The ancient capital, where Georgia adopted Christianity in the 4th century."
    sights:
      - { name: Svetitskhoveli Cathedral, is: church, at: [41.8423, 44.7210], fame: 4, minutes: 60, tags: [religion, history, architecture], setting: mixed, price: 0, hours: "09:00-18:00",
          why: "Built over Christ's robe, it is said", about: "Kings were crowned and buried in this walled 11th-century cathedral." }
      - { name: Jvari Monastery, is: church, at: [41.8383, 44.7335], fame: 4, minutes: 45, tags: [religion, views], setting: mixed, price: 0, hours: "09:00-18:00",
          why: "A bare stone church over two rivers", about: "Little changed since about 600, it looks down on the meeting of the Aragvi and the Mtkvari.", tip: "It looks close to the town but is a 20-minute drive round." }
    eateries:
      - { name: Salobie, at: [41.8240, 44.7260], cuisine: [georgian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "10:00-22:00",
          why: "The roadside bean house" }
  - name: Kazbegi
    aka: [Stepantsminda]
    at: [42.6575, 44.6430]
    by: car
    minutes: 190
    around: taxi
    how: "Hire a driver for the Georgian Military Road and stop at Ananuri fortress on the way. Snow can close the pass in winter."
    about: "A village under a 5,000-metre volcano near the Russian border."
    sights:
      - { name: Gergeti Trinity Church, is: church, at: [42.6625, 44.6203], fame: 5, minutes: 90, tags: [views, religion, nature], setting: outdoor, price: 0, hours: "09:00-17:00", effort: moderate, daylight: true,
          why: "A lone church facing Mount Kazbek", about: "It has stood at 2,170 metres since the 14th century, and local four-wheel-drives make the climb." }
      - { name: Gveleti Waterfall, is: hike, at: [42.7070, 44.6220], fame: 2, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "May-Oct 08:00-18:00", effort: moderate,
          why: "A short walk off the Dariali Gorge", about: "A stony path reaches the larger of two falls in about half an hour." }
    eateries:
      - { name: Rooms Hotel Kazbegi, at: [42.6590, 44.6510], cuisine: [georgian], price: 3, serves: [lunch, dinner], hours: "12:00-22:00",
          why: "Lunch on a deck opposite the peak" }
  - name: Sighnaghi
    aka: [Kakheti, Signagi]
    at: [41.6190, 45.9220]
    by: car
    minutes: 115
    around: taxi
    how: "Go with a driver if you mean to taste wine, or by minibus from Samgori metro."
    about: "A walled hill town over the vineyards of the Alazani valley."
    sights:
      - { name: Sighnaghi walls, is: quarter, at: [41.6210, 45.9240], fame: 4, minutes: 80, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
          why: "Towers facing the Caucasus", about: "Cobbled streets run down to a walkable stretch of the 18th-century defences." }
      - { name: Bodbe Monastery, is: church, at: [41.6065, 45.9333], fame: 3, minutes: 50, tags: [religion, nature], setting: mixed, price: 0, hours: "10:00-17:30",
          why: "St Nino's grave among cypresses", about: "Nuns tend the gardens round the tomb of the woman who converted Georgia." }
    eateries:
      - { name: Pheasant's Tears, at: [41.6180, 45.9205], cuisine: [georgian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:00", book: advised,
          why: "Foraged greens with the house wines" }
