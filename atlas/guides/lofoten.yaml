name: Lofoten
aka: [Lofoten Islands, Svolvær, Leknes, Reine]
depth: full
country: "NO"
region: europe
timeZone: Europe/Oslo
at: [68.1475, 13.6115]
categories: [adventure, hidden-gems]
rhythm: nature
tagline: Red cabins under Arctic granite
expect: >-
  Lofoten is a wall of peaks standing in the sea, with cod-fishing villages and white beaches along one narrow road, two and a half hours from end to end.
  The midnight sun lasts from late May to mid-July, when camper vans fill every lay-by. February and March bring snow, aurora and racks of drying fish.
  The hikes are steep and slippery, and many museums and kitchens close from October.
highlights: [Reine from the top of its stone stairs, A night in a fisherman's rorbu, Sea eagles in Trollfjord, Midnight sun at Uttakleiv]
bestMonths: [3, 6, 7, 8, 9]
nights: [4, 7]
climate:
  highC: [2, 2, 3, 5, 9, 13, 16, 15, 12, 8, 5, 3]
  lowC: [-2, -2, -2, 1, 4, 8, 11, 10, 7, 4, 1, -1]
  rainDays: [17, 15, 15, 13, 11, 10, 10, 12, 16, 18, 17, 18]
closingDays: Jan 1,May 17,Dec 24,Dec 25 off
transport:
  mode: car
  kmh: 42
  accessMinutes: 6
  advice: >-
    Hire a car, as bus 300 runs along the E10 only a few times a day. Nearly all parking is charged, and passing places are not for stopping.
    Splitting your nights between east and west saves hours. Winter gales close bridges and cancel ferries.
  links: [[Leknes, Reine, car, 65], [Leknes, Svolvær, car, 70], [Leknes, Henningsvær, car, 65], [Reine, Svolvær, car, 130], [Reine, Henningsvær, car, 125], [Flakstad, Henningsvær, car, 90], [Flakstad, Svolvær, car, 100], [Svolvær, Henningsvær, car, 32]]
areas:
  - { name: Leknes, aka: [Vestvågøy, Ballstad], at: [68.1475, 13.6115], stay: true, about: "A plain service town midway along, with beaches and harbours close by." }
  - { name: Reine, aka: [Moskenes], at: [67.9325, 13.0890], stay: true, about: "The steepest scenery and the best-known cabins, at the far west." }
  - { name: Flakstad, aka: [Ramberg], at: [68.0800, 13.2700], about: "A thinly settled island of wide sands." }
  - { name: Henningsvær, at: [68.1545, 14.2030], stay: true, about: "Climbers, cafés and galleries on a cluster of skerries." }
  - { name: Svolvær, aka: [Kabelvåg], at: [68.2320, 14.5650], stay: true, about: "The largest town, with boats and restaurants all year." }
hubs:
  - { name: Leknes Airport, is: airport, code: LKN, at: [68.1525, 13.6094], by: car, minutes: 5, how: "Small planes from Bodø land at the edge of town; reserve a car ahead." }
  - { name: Harstad/Narvik Airport, aka: [Evenes], is: airport, code: EVE, at: [68.4913, 16.6781], by: car, minutes: 220, how: "Jets from Oslo land here, a long drive east on the E10." }
  - { name: Moskenes ferry quay, is: port, at: [67.9010, 13.0460], by: car, minutes: 70, how: "The Bodø car ferry takes a little over three hours and docks near Reine." }
dishes:
  - { name: stockfish, for: meal, about: "Cod dried unsalted on outdoor racks, then soaked and grilled." }
  - { name: skreimølje, for: meal, about: "Winter cod poached with its liver and roe." }
  - { name: bacalao, for: meal, about: "Salt cod stewed with tomato, potato and olive oil." }
  - { name: a fish burger, for: snack, about: "A fried fishcake in a bun, often with prawns or smoked salmon." }
  - { name: cinnamon buns, for: snack, diets: [vegetarian], about: "The usual reward after a wet walk." }
sights:
  - { name: Reine village, is: quarter, area: Reine, at: [67.9325, 13.0890], fame: 5, minutes: 70, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Red cabins below a shark-fin peak", about: "Fish racks and stilted huts ring a lagoon at the mouth of the Reinefjord." }
  - { name: Reinebringen, is: hike, area: Reine, at: [67.9225, 13.0785], fame: 5, minutes: 160, tags: [views, adventure], setting: outdoor, price: 0, hours: "May 25-Sep 24/7", effort: hard, kids: no,
      why: "Two thousand steps to the famous view", about: "A stone staircase climbs about 450 metres to a narrow ridge over the islets.", tip: "People have died here in snow and rockfall, so keep off it out of season or in heavy rain." }
  - { name: Henningsvær harbour, is: quarter, area: Henningsvær, at: [68.1540, 14.2020], fame: 5, minutes: 100, tags: [local-life, shopping, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Wharves, and a pitch on the last rock", about: "Walk past glassblowers and wool shops to the football ground among the drying racks." }
  - { name: Hamnøy bridge, is: viewpoint, area: Reine, at: [67.9455, 13.1310], fame: 4, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: true,
      why: "The picture on every Lofoten cover", about: "The footway looks down on cabins perched under Festhelltinden." }
  - { name: Haukland Beach, is: beach, area: Leknes, at: [68.1990, 13.5290], fame: 4, minutes: 80, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Caribbean colours at twelve degrees", about: "A sheltered white bay, with a level old road round the headland." }
  - { name: Uttakleiv Beach, is: viewpoint, area: Leknes, at: [68.2095, 13.5070], fame: 4, minutes: 60, tags: [views, nature], setting: outdoor, price: 1, hours: "24/7", best: evening,
      why: "Midnight sun or aurora over the sea", about: "A boulder shore with an open northern horizon and no street lights." }
  - { name: Lofotr Viking Museum, is: museum, area: Leknes, at: [68.2440, 13.7565], fame: 4, minutes: 130, tags: [history], setting: mixed, price: 2, hours: "We,Sa 11:00-16:00; Feb-Apr Mo-Sa 11:00-16:00; May-Sep 10:00-17:00", kids: great,
      why: "A chieftain's hall 83 metres long", about: "The largest Viking house ever found is rebuilt at Borg, with archery and a ship in summer." }
  - { name: Nusfjord, is: quarter, area: Flakstad, at: [68.0350, 13.3480], fame: 4, minutes: 85, tags: [history, architecture], setting: mixed, price: 2, hours: "10:00-17:00",
      why: "A cod station preserved whole", about: "A boardwalk links the old store, smokehouse and liver-oil works around a tight cove." }
  - { name: Å village, aka: [Å i Lofoten], is: quarter, area: Reine, at: [67.8805, 12.9820], fame: 4, minutes: 75, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Kittiwakes at the end of the road", about: "Nineteenth-century boathouses give way to rocks that face the Moskenes maelstrom." }
  - { name: Trollfjord cruise, is: boat, area: Svolvær, at: [68.2315, 14.5660], fame: 4, minutes: 195, tags: [views, animals], setting: mixed, price: 4, hours: "09:30-13:15; May-Sep 09:30-13:15,14:00-17:15", book: advised, kids: great,
      why: "Into a fjord 100 metres wide", about: "Quiet electric ships and fast inflatables both pass white-tailed eagles on the way." }
  - { name: Kvalvika Beach hike, aka: [Kvalvika], is: hike, area: Flakstad, at: [68.0690, 13.1300], fame: 4, minutes: 190, tags: [nature, beach, adventure], setting: outdoor, price: 0, hours: "May 15-Oct 15 24/7", effort: hard,
      why: "A roadless bay between cliffs", about: "A boggy, rocky hour leads over a low pass; Ryten's summit adds two more." }
  - { name: Ramberg Beach, is: beach, area: Flakstad, at: [68.0915, 13.2370], fame: 3, minutes: 35, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "A long white curve beside the E10", about: "Shallow water and a lone red shed face the Norwegian Sea." }
  - { name: Unstad Beach, is: beach, area: Leknes, at: [68.2690, 13.5810], fame: 3, minutes: 70, tags: [sport, beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Surfers in hoods and thick rubber", about: "A farming hamlet beyond a tunnel has reliable waves and a surf school." }
  - { name: Sakrisøy, is: viewpoint, area: Reine, at: [67.9415, 13.1115], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The island where the cabins are yellow", about: "A knoll across the road gives the view to Olstinden." }
  - { name: Reinefjord ferry, is: boat, area: Reine, at: [67.9345, 13.0895], fame: 3, minutes: 75, tags: [views], setting: mixed, price: 2, hours: "May-Sep 09:30-16:30", book: advised,
      why: "The post boat to roadless hamlets", about: "A few sailings a day call at Vindstad, where the path to Bunes beach starts." }
  - { name: Norwegian Fishing Village Museum, is: museum, area: Reine, at: [67.8808, 12.9835], fame: 3, minutes: 60, tags: [history], setting: mixed, price: 2, hours: "Mo-Fr 11:00-15:00; Jun-Aug 10:00-17:00",
      why: "Boats, nets and a spoon of liver oil", about: "Several of Å's buildings show how the winter fishery worked." }
  - { name: KaviarFactory, is: gallery, area: Henningsvær, at: [68.1570, 14.2075], fame: 3, minutes: 50, tags: [art], setting: indoor, price: 2, hours: "Jun-Aug 11:00-17:00", kids: dull,
      why: "International art in a roe cannery", about: "Two collectors mount one ambitious show a year in a white block by the water." }
  - { name: Galleri Lofoten, is: gallery, area: Henningsvær, at: [68.1560, 14.2065], fame: 2, minutes: 45, tags: [art], setting: indoor, price: 1, hours: "Mar-Sep 11:00-16:00",
      why: "How painters saw the islands in 1900", about: "North Norwegian landscapes by Otto Sinding, Gunnar Berg and others." }
  - { name: Lofoten Museum, aka: [Lofotmuseet], is: museum, area: Svolvær, at: [68.2085, 14.4540], fame: 3, minutes: 65, tags: [history], setting: mixed, price: 2, hours: "Tu-Fr,Su 11:00-15:00; Jun-Aug 10:00-17:00",
      why: "The squire's mansion and crews' bunks", about: "A trading estate at Storvågan stands on the site of the north's first town." }
  - { name: Lofoten War Memorial Museum, is: museum, area: Svolvær, at: [68.2308, 14.5655], fame: 3, minutes: 55, tags: [history], setting: indoor, price: 2, hours: "18:30-22:00; Jun-Aug Mo-Fr 10:00-16:00,18:30-22:00", kids: dull,
      why: "One man's hoard from the occupation", about: "Uniforms and relics crowd a few rooms that open when the coastal ship is in." }
  - { name: Magic Ice, is: nightlife, area: Svolvær, at: [68.2300, 14.5665], fame: 2, minutes: 40, tags: [art, nightlife], setting: indoor, price: 3, hours: "18:00-22:00", best: evening,
      why: "A drink among ice sculptures", about: "Ponchos are lent at the door of a former fish freezer." }
  - { name: Lofoten Cathedral, aka: [Vågan Church], is: landmark, area: Svolvær, at: [68.2145, 14.4930], fame: 2, minutes: 20, tags: [architecture, religion], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A timber church for 1,200 fishermen", about: "Built at Kabelvåg in 1898, it opens to sightseers in summer only." }
eateries:
  - { name: Anita's Sjømat, area: Reine, at: [67.9418, 13.1125], cuisine: [seafood], price: 2, serves: [lunch], hours: "Feb-Oct 10:00-17:00", kids: great, why: "Fish burgers under stockfish lamps" }
  - { name: Gammelbua, area: Reine, at: [67.9345, 13.0885], cuisine: [norwegian], price: 3, serves: [dinner], hours: "17:30-21:30; Nov-Jan off", book: advised, why: "Cod and lamb in Reine's old store" }
  - { name: Maren Anna, area: Reine, at: [67.8895, 13.0210], cuisine: [seafood], price: 3, serves: [dinner], hours: "Mar-Sep 17:00-22:00", book: advised, why: "The day's catch on Sørvågen quay" }
  - { name: Bakeriet på Å, area: Reine, at: [67.8808, 12.9825], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Jun-Aug 09:00-15:00", why: "Buns from a wood oven of the 1800s" }
  - { name: Underhuset, area: Reine, at: [67.9412, 13.1110], cuisine: [international], price: 3, serves: [dinner], hours: "May-Sep 17:00-21:30", why: "A yellow wharf house on Sakrisøy" }
  - { name: Restaurant Karoline, area: Flakstad, at: [68.0340, 13.3490], cuisine: [seafood], price: 4, serves: [dinner], hours: "18:00-21:30", book: required, why: "A smart fish loft in Nusfjord" }
  - { name: Landhandleriet Café, area: Flakstad, at: [68.0348, 13.3478], cuisine: [cafe], price: 2, serves: [lunch, snack], hours: "11:00-16:00", why: "Soup and waffles in the village shop" }
  - { name: Himmel og Havn, area: Leknes, at: [68.0735, 13.5370], cuisine: [norwegian], price: 3, serves: [lunch, dinner], hours: "Jun-Aug 12:00-22:00; Feb-May,Sep Th-Sa 17:00-22:00", why: "A homely harbour kitchen in Ballstad" }
  - { name: Unstad Arctic Surf café, area: Leknes, at: [68.2655, 13.5930], cuisine: [cafe], price: 2, serves: [lunch, snack], hours: "11:00-17:00", kids: great, why: "Sticky cinnamon rolls after the waves" }
  - { name: Scandic Leknes restaurant, area: Leknes, at: [68.1465, 13.6120], cuisine: [norwegian], price: 3, serves: [dinner], hours: "17:00-21:30", why: "A plain hotel dinner in any season" }
  - { name: Fiskekrogen, area: Henningsvær, at: [68.1545, 14.2030], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Jun-Aug 13:00-22:00; Feb-May,Sep,Oct We-Su 17:00-22:00", book: advised, why: "The islands' best-known fish soup" }
  - { name: Henningsvær Lysstøperi, area: Henningsvær, at: [68.1540, 14.2005], cuisine: [cafe, bakery], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "10:00-16:00", why: "Cakes in a candle workshop" }
  - { name: Klatrekafeen, area: Henningsvær, at: [68.1555, 14.2060], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "Mar-Sep 12:00-22:00", why: "The climbing school's snug bar" }
  - { name: Trevarefabrikken, area: Henningsvær, at: [68.1525, 14.1990], cuisine: [pizza], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "Jun-Aug 12:00-22:00", why: "Pizza in a joinery facing the sea" }
  - { name: Børsen Spiseri, area: Svolvær, at: [68.2340, 14.5795], cuisine: [seafood], price: 4, serves: [dinner], hours: "17:30-22:00", book: advised, why: "Stockfish in a warehouse of 1828" }
  - { name: Bacalao, area: Svolvær, at: [68.2330, 14.5675], cuisine: [norwegian], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", why: "Salt cod stew on the harbour walk" }
dayTrips:
  - { name: Gimsøy, at: [68.3300, 14.1300], by: car, minutes: 50, around: car, how: "Leave the E10 between the two big bridges, and bring a picnic.", about: "A flat, boggy island open to the northern sea.",
      sights: [
        { name: Hoven, is: hike, at: [68.3385, 14.1120], fame: 3, minutes: 140, tags: [views], setting: outdoor, price: 0, hours: "May 15-Oct 15 24/7", effort: moderate, why: "A lone peak that children can climb", about: "The path crosses wet moor from the golf course to a top at 368 metres." },
        { name: Riding at Hov Gård, is: activity, at: [68.3395, 14.1080], fame: 3, minutes: 100, tags: [animals, beach], setting: outdoor, price: 4, hours: "10:00-16:00", book: required, kids: great, why: "Icelandic horses on white sand", about: "Beginners' rides pass Viking-age graves and boathouse sites all year." } ] }
  - { name: Skrova, at: [68.1680, 14.6600], by: ferry, minutes: 120, how: "Drive to Svolvær and cross as a foot passenger, checking the return sailing first.", about: "A small, sunny whaling island that is explored on foot.",
      sights: [
        { name: Høgskrova, is: hike, at: [68.1620, 14.6750], fame: 2, minutes: 130, tags: [views], setting: outdoor, price: 0, hours: "May 15-Sep 24/7", effort: hard, why: "The whole Lofoten wall from offshore", about: "A steep path with ropes climbs the island's one hill." },
        { name: Skrova harbour, is: quarter, at: [68.1670, 14.6580], fame: 2, minutes: 60, tags: [local-life, art], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "Old photographs hung on the sheds", about: "One lane curls round the anchorage towards shell-sand coves." } ] }
  - { name: Stokmarknes, at: [68.5650, 14.9100], by: car, minutes: 165, around: car, how: "Drive to Fiskebøl for the ferry to Melbu in Vesterålen.", about: "The birthplace of the coastal express.",
      sights: [
        { name: Hurtigruten Museum, is: museum, at: [68.5690, 14.9115], fame: 3, minutes: 130, tags: [history], setting: indoor, price: 2, hours: "11:00-16:00", kids: great, why: "A whole ship inside a glass case", about: "Cabins, saloons and engine room of the 1956 Finnmarken are all open." },
        { name: Hadsel Church, is: landmark, at: [68.5420, 14.9950], fame: 1, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "A red octagonal church of 1824", about: "It stands among fields and burial mounds beside the sound." } ] }
