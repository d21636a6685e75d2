name: Ljubljana
aka: [Laibach, Lubiana, Liubliana]
depth: full
country: SI
region: europe
timeZone: Europe/Ljubljana
at: [46.0510, 14.5060]
categories: [city, hidden-gems]
tagline: A small capital on a green river
expect: >-
  Ljubljana's centre is closed to cars and takes twenty minutes to cross, with café tables along both banks below the castle.
  One architect, Jože Plečnik, designed its bridges, market and library.
  Two days cover the city, and the rest of a stay goes on lakes, caves and coast, none of them far off.
  Museums shut on Mondays and shops on Sundays, and winter mornings are often foggy.
highlights:
  - Plečnik's bridges and riverside market
  - The Alps from the castle tower
  - Friday lunch at the Open Kitchen
  - A rowed boat to the island at Bled
  - The cave train at Postojna
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 4]
climate:
  highC: [4, 7, 12, 17, 22, 26, 28, 27, 22, 16, 9, 4]
  lowC: [-2, -2, 2, 6, 11, 14, 16, 16, 12, 8, 4, -1]
  rainDays: [8, 7, 8, 10, 11, 11, 10, 9, 9, 10, 11, 9]
closingDays: Jan 1,Nov 1,Dec 25 off
transport:
  mode: bus
  kmh: 17
  accessMinutes: 12
  advice: >-
    Walk, or flag down one of the free green electric carts in the pedestrian zone.
    Buses take an Urbana card or a bank card but no cash, and BicikeLJ hire bicycles are nearly free for short rides.
  links:
    - [Castle Hill, Old Town, walk, 15]
    - [Castle Hill, Center, walk, 20]
    - [Castle Hill, Trnovo, walk, 25]
    - [Rožnik, Center, bus, 30]
    - [Rožnik, Tivoli, walk, 30]
areas:
  - { name: Old Town, aka: [Stara Ljubljana], at: [46.0495, 14.5070], stay: true,
      about: "Three baroque squares in a row between the hill and the river." }
  - { name: Center, at: [46.0520, 14.5030], stay: true,
      about: "The left bank, rebuilt in Secession style after the earthquake of 1895." }
  - { name: Castle Hill, at: [46.0488, 14.5087],
      about: "A wooded ridge in the middle of town." }
  - { name: Tivoli, at: [46.0555, 14.4960],
      about: "The main park and the national museums at its gate." }
  - { name: Tabor, aka: [Metelkova], at: [46.0550, 14.5170],
      about: "Former barracks and factories near the station." }
  - { name: Trnovo, aka: [Krakovo], at: [46.0425, 14.5040],
      about: "Cottages and lettuce plots five minutes from the centre." }
  - { name: Rožnik, at: [46.0540, 14.4740],
      about: "Forest paths on the hill behind Tivoli." }
  - { name: Northeast, aka: [Žale, BTC City], at: [46.0660, 14.5400],
      about: "Post-war suburbs with the cemetery and the shopping district." }
  - { name: Tacen, at: [46.1220, 14.4650],
      about: "A village on the Sava under the city's favourite hill." }
hubs:
  - { name: Ljubljana Airport, aka: [Jože Pučnik Airport, Brnik], is: airport, code: LJU, at: [46.2310, 14.4545], by: bus, minutes: 60,
      how: "Public buses are roughly hourly and fewer at weekends; shared shuttles take half the time." }
  - { name: Ljubljana station, aka: [Ljubljana bus station], is: station, at: [46.0583, 14.5105], by: walk, minutes: 15,
      how: "Follow Miklošičeva cesta to the river. Platforms and coach stops move during the rebuilding, so allow extra time." }
dishes:
  - { name: Carniolan sausage, for: meal, about: "Smoked pork and garlic, served with mustard and grated horseradish." }
  - { name: štruklji, for: meal, diets: [vegetarian], about: "Rolled dumplings filled with curd cheese, tarragon or walnut." }
  - { name: jota, for: meal, about: "A thick soup of sauerkraut, beans and smoked pork." }
  - { name: prekmurska gibanica, for: snack, about: "A cake layered with poppy seed, curd, walnut and apple." }
  - { name: rebula, for: drink, about: "A white from the Italian border, often left on its skins until amber." }
sights:
  - { name: Ljubljana Castle, aka: [Ljubljanski grad], is: castle, area: Castle Hill, at: [46.0490, 14.5085], fame: 5, minutes: 110, tags: [history, views], setting: mixed, price: 2, hours: "10:00-18:00; May-Sep 09:00-20:00", kids: great,
      why: "A tower view to the Kamnik Alps", about: "The Habsburg fort and later prison has a history exhibition, a puppet museum and a chapel painted with coats of arms.", tip: "The courtyard is free, and a glass funicular rises from behind the market." }
  - { name: Triple Bridge and Prešeren Square, aka: [Triple Bridge, Tromostovje, Prešeren Square], is: square, area: Center, at: [46.0513, 14.5061], fame: 5, minutes: 25, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Three bridges side by side", about: "Plečnik added two angled footways to the old crossing, below a pink church and the national poet." }
  - { name: Dragon Bridge, aka: [Zmajski most], is: landmark, area: Old Town, at: [46.0520, 14.5103], fame: 5, minutes: 15, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Four copper dragons on guard", about: "The city's emblem snarls from each corner of an early concrete bridge of 1901." }
  - { name: Central Market, aka: [Osrednja tržnica, Ljubljana Central Market], is: market, area: Old Town, at: [46.0512, 14.5095], fame: 4, minutes: 50, tags: [food, architecture, local-life], setting: mixed, price: 0, hours: "Mo-Fr 07:00-16:00; Sa 07:00-14:00", best: morning,
      why: "Honey and sauerkraut by a colonnade", about: "Vegetable growers fill Vodnik Square, and butchers and fishmongers occupy the long arcade on the river." }
  - { name: Old Town squares, aka: [Mestni trg, Stari trg, Robba Fountain], is: quarter, area: Old Town, at: [46.0498, 14.5068], fame: 4, minutes: 55, tags: [history, architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "One curving baroque street", about: "From the town hall and its obelisk fountain the way narrows to the medieval gables of Gornji trg." }
  - { name: Ljubljana Cathedral, aka: [St Nicholas's Cathedral], is: church, area: Old Town, at: [46.0507, 14.5081], fame: 4, minutes: 25, tags: [religion, art], setting: indoor, price: 1, hours: "Mo-Sa 11:00-12:00,15:00-18:00; Su 13:30-15:30",
      why: "Bishops leaning out of a bronze door", about: "The doors date from a papal visit in 1996, and the frescoes inside from the early 1700s." }
  - { name: Tivoli Park, aka: [Tivoli City Park], is: park, area: Tivoli, at: [46.0545, 14.4960], fame: 4, minutes: 65, tags: [nature, art], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A promenade hung with photographs", about: "Chestnut avenues, a fishpond and a playground run up into real forest." }
  - { name: Ljubljanica boat trip, is: boat, area: Old Town, at: [46.0478, 14.5053], fame: 4, minutes: 50, tags: [views], setting: mixed, price: 2, hours: "12:00-16:00; Apr-Oct 10:00-19:00", kids: great,
      why: "Under the bridges and out to the willows", about: "Small boats, some of them wooden, leave about hourly from several landings." }
  - { name: Riverside cafés, aka: [Cankarjevo nabrežje, Cobblers' Bridge], is: nightlife, area: Old Town, at: [46.0490, 14.5058], fame: 4, minutes: 70, tags: [nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A glass of wine on the embankment", about: "Tables run from the Triple Bridge to the pillared Cobblers' Bridge, with blankets in winter." }
  - { name: Metelkova, aka: [Metelkova mesto], is: nightlife, area: Tabor, at: [46.0568, 14.5167], fame: 4, minutes: 80, tags: [nightlife, art, music], setting: mixed, price: 0, hours: "24/7", best: evening, kids: no,
      why: "Clubs in a mosaic-covered squat", about: "Artists took over the Yugoslav army barracks in 1993, and the yard is busiest late on Fridays and Saturdays." }
  - { name: Plečnik House, aka: [Plečnikova hiša], is: museum, area: Trnovo, at: [46.0428, 14.5022], fame: 4, minutes: 65, tags: [architecture, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", book: advised, kids: dull,
      why: "The architect's round study, untouched", about: "Hourly tours for a few people show the frugal home where he tried out his ideas." }
  - { name: National Gallery of Slovenia, aka: [Narodna galerija], is: gallery, area: Tivoli, at: [46.0538, 14.5003], fame: 3, minutes: 85, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00",
      why: "Slovenia's own impressionists", about: "Grohar's Sower and Ivana Kobilca's portraits hang beyond a glass hall holding the original Robba Fountain." }
  - { name: National Museum of Slovenia, aka: [Narodni muzej Slovenije], is: museum, area: Tivoli, at: [46.0520, 14.4998], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "A flute that Neanderthals may have made", about: "The pierced bear bone is shown with the Iron Age Vače bucket and Roman finds." }
  - { name: Congress Square, aka: [Kongresni trg], is: square, area: Center, at: [46.0502, 14.5037], fame: 3, minutes: 20, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Plane trees with the castle behind", about: "It was cleared for a meeting of emperors in 1821 and is edged by the university and the Philharmonic." }
  - { name: National and University Library, aka: [NUK], is: landmark, area: Center, at: [46.0475, 14.5038], fame: 3, minutes: 25, tags: [architecture], setting: indoor, price: 1, hours: "Mo-Fr 10:00-18:00; Sa 10:00-14:00", kids: dull,
      why: "A black staircase rising to the light", about: "Plečnik's masterpiece has a carpet-like facade and horse-head door handles; the reading room is usually for members only." }
  - { name: City Museum of Ljubljana, aka: [Mestni muzej], is: museum, area: Center, at: [46.0466, 14.5040], fame: 3, minutes: 65, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "From marsh villages to a capital", about: "A Roman road runs through the cellar of this palace, below rooms on pile dwellers and socialist living." }
  - { name: Museum of Modern Art, aka: [Moderna galerija], is: gallery, area: Tivoli, at: [46.0535, 14.4990], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Partisan prints and 1980s provocation", about: "A plain post-war pavilion surveys the country's 20th century." }
  - { name: Miklošič Street, aka: [Miklošičeva cesta, Vurnik House], is: quarter, area: Center, at: [46.0530, 14.5068], fame: 3, minutes: 30, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A bank painted like folk embroidery", about: "The red, patterned Cooperative Bank stands out in a street of art nouveau fronts." }
  - { name: Nebotičnik, aka: [The Skyscraper], is: viewpoint, area: Center, at: [46.0540, 14.5038], fame: 3, minutes: 45, tags: [views, architecture], setting: mixed, price: 1, hours: "10:00-22:00", best: sunset,
      why: "A 1933 roof café level with the castle", about: "Take the lift up for the price of a drink and look down the spiral stair." }
  - { name: Open Kitchen, aka: [Odprta kuhna], is: market, area: Old Town, at: [46.0511, 14.5078], fame: 4, minutes: 75, tags: [food, local-life], setting: outdoor, price: 0, hours: "Apr-Oct Fr 10:00-21:00",
      why: "The country's chefs cooking outdoors", about: "Dozens of restaurants set up stalls beside the cathedral on dry Fridays." }
  - { name: Franciscan Church, aka: [Franciscan Church of the Annunciation], is: church, area: Center, at: [46.0518, 14.5060], fame: 3, minutes: 20, tags: [religion, art], setting: indoor, price: 1, hours: "Mo-Sa 11:45-15:45",
      why: "Inside the pink landmark", about: "A dim nave leads to a marble altar by Francesco Robba." }
  - { name: Butchers' Bridge, aka: [Mesarski most], is: landmark, area: Old Town, at: [46.0518, 14.5087], fame: 2, minutes: 15, tags: [art], setting: outdoor, price: 0, hours: "24/7",
      why: "Padlocks and unsettling bronzes", about: "Jakov Brdar's flayed figures stand on a glass-edged footbridge of 2010." }
  - { name: Slovene Ethnographic Museum, is: museum, area: Tabor, at: [46.0550, 14.5163], fame: 2, minutes: 70, tags: [history, local-life], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Painted beehives and carnival masks", about: "Rural life is laid out from dugout boats to the shaggy costumes that chase away winter." }
  - { name: Museum of Contemporary Art Metelkova, aka: [MSUM], is: gallery, area: Tabor, at: [46.0555, 14.5172], fame: 2, minutes: 55, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Eastern Europe's post-war avant-garde", about: "Performance and conceptual work from the socialist years, including early Marina Abramović." }
  - { name: Museum of Contemporary History, aka: [Cekin Mansion], is: museum, area: Tivoli, at: [46.0598, 14.4952], fame: 2, minutes: 65, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "From the Isonzo front to independence", about: "A baroque mansion explains how Slovenes passed through several states in one century." }
  - { name: International Centre of Graphic Arts, aka: [MGLC, Tivoli Castle], is: gallery, area: Tivoli, at: [46.0548, 14.4930], fame: 2, minutes: 45, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Prints in Radetzky's mansion", about: "The house at the top of the promenade is home to a print biennial begun in 1955." }
  - { name: Cukrarna, is: gallery, area: Tabor, at: [46.0510, 14.5205], fame: 2, minutes: 55, tags: [art, architecture], setting: indoor, price: 1, hours: "Tu-Su 10:00-19:00",
      why: "White boxes hung in a sugar refinery", about: "The gutted factory, once a refuge for poor poets, reopened for new art in 2021." }
  - { name: House of Experiments, aka: [Hiša eksperimentov], is: museum, area: Tabor, at: [46.0526, 14.5113], fame: 2, minutes: 85, tags: [science], setting: indoor, price: 1, hours: "Sa,Su 11:00-18:00", kids: great,
      why: "Lie on a bed of nails", about: "A small, home-made science centre on Trubarjeva cesta." }
  - { name: House of Illusions, aka: [Hiša iluzij], is: museum, area: Center, at: [46.0498, 14.5025], fame: 2, minutes: 55, tags: [science], setting: indoor, price: 2, hours: "10:00-20:00", kids: great,
      why: "Tilted rooms for a wet Monday", about: "Three floors of mirrors, puzzles and a spinning tunnel." }
  - { name: Natural History Museum of Slovenia, is: museum, area: Tivoli, at: [46.0519, 14.4993], fame: 1, minutes: 50, tags: [science, animals], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "A mammoth dug up near Kamnik", about: "Old cases hold Baron Zois's minerals and the creatures of the karst caves." }
  - { name: Trubarjeva Street, aka: [Trubarjeva cesta], is: quarter, area: Tabor, at: [46.0525, 14.5120], fame: 2, minutes: 30, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Graffiti, falafel and second-hand books", about: "A low, narrow street that is scruffier and cheaper than the riverfront." }
  - { name: Krakovo and the Roman wall, aka: [Mirje, Emona], is: quarter, area: Trnovo, at: [46.0455, 14.4995], fame: 2, minutes: 40, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Market gardens beside ancient Emona", about: "Plečnik topped the Roman town wall with a pyramid, a street away from the old fishermen's cottages." }
  - { name: Trnovo embankment, aka: [Trnovski pristan, Špica], is: park, area: Trnovo, at: [46.0415, 14.5080], fame: 2, minutes: 40, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Stone steps that serve as a beach", about: "Weeping willows shade long terraces leading to a park at the fork of the river." }
  - { name: Ljubljana Botanical Garden, aka: [Botanični vrt], is: garden, area: Trnovo, at: [46.0403, 14.5143], fame: 2, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "08:00-16:30; Apr-Oct 08:00-19:00",
      why: "Snowdrops and beehives since 1810", about: "Two slightly wild hectares founded under Napoleon's rule." }
  - { name: Ljubljana Zoo, is: zoo, area: Rožnik, at: [46.0525, 14.4722], fame: 2, minutes: 140, tags: [animals], setting: outdoor, price: 2, hours: "09:00-16:00; Apr-Sep 09:00-18:00", kids: great, everyDay: true,
      why: "Lynx and bears on a wooded slope", about: "The enclosures are set in natural forest, with a farmyard for small children." }
  - { name: Rožnik Hill, aka: [Cankarjev vrh], is: hike, area: Rožnik, at: [46.0560, 14.4770], fame: 2, minutes: 70, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "The Sunday walk to a pink church", about: "Easy paths lead to a meadow and the inn where the writer Ivan Cankar lodged." }
  - { name: Šmarna Gora, aka: [Mount Saint Mary], is: hike, area: Tacen, at: [46.1235, 14.4680], fame: 3, minutes: 130, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", effort: hard,
      why: "A steep hour for tea and a doughnut", about: "Residents run up this 669-metre hill to a walled pilgrim church with Triglav on the horizon." }
  - { name: Žale Cemetery, aka: [Plečnikove Žale], is: landmark, area: Northeast, at: [46.0680, 14.5290], fame: 2, minutes: 45, tags: [architecture], setting: outdoor, price: 0, hours: "07:00-18:00", daylight: true, kids: dull,
      why: "A garden of white farewell chapels", about: "Behind a two-storey colonnade, Plečnik gave each chapel a different style." }
  - { name: Atlantis water park, is: theme-park, area: Northeast, at: [46.0635, 14.5480], fame: 1, minutes: 180, tags: [wellness, adventure], setting: indoor, price: 2, hours: "11:00-20:00", kids: great,
      why: "Indoor slides and a wave pool", about: "A large swimming complex in the BTC shopping district, with saunas for adults." }
  - { name: Republic Square, aka: [Trg republike], is: square, area: Center, at: [46.0508, 14.5005], fame: 2, minutes: 15, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Where independence was declared", about: "Two triangular towers face a parliament whose door is framed by naked workers." }
eateries:
  - { name: Klobasarna, area: Old Town, at: [46.0505, 14.5082], cuisine: [slovenian], price: 1, serves: [lunch, snack], hours: "Mo-Sa 10:00-20:00",
      why: "One sausage, half or whole" }
  - { name: Gostilna Sokol, area: Old Town, at: [46.0503, 14.5076], cuisine: [slovenian], price: 2, serves: [lunch, dinner], hours: "11:00-22:30", kids: great,
      why: "Mushroom soup in a loaf" }
  - { name: Julija, area: Old Town, at: [46.0478, 14.5061], cuisine: [slovenian, mediterranean], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", book: advised,
      why: "Goulash and pasta among gilt mirrors" }
  - { name: Druga Violina, area: Old Town, at: [46.0470, 14.5063], cuisine: [slovenian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:00",
      why: "Plain lunches from a social enterprise" }
  - { name: Moji Štruklji, area: Old Town, at: [46.0514, 14.5078], cuisine: [slovenian], price: 1, serves: [lunch, snack], diets: [vegetarian], hours: "Mo-Sa 09:00-17:00",
      why: "Twenty kinds of rolled dumpling" }
  - { name: Marley & Me, area: Old Town, at: [46.0479, 14.5062], cuisine: [mediterranean], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00",
      why: "Truffle pasta on Stari trg" }
  - { name: Cacao, area: Center, at: [46.0517, 14.5070], cuisine: [ice-cream, cafe], price: 1, serves: [snack], diets: [vegetarian, vegan], hours: "09:00-22:00", kids: great,
      why: "Big scoops by the river" }
  - { name: Strelec, area: Castle Hill, at: [46.0487, 14.5090], cuisine: [fine-dining, slovenian], price: 4, serves: [dinner], hours: "Tu-Sa 18:00-22:00", book: required, kids: dull,
      why: "Tasting menus in the archers' tower" }
  - { name: Gostilna Na Gradu, area: Castle Hill, at: [46.0489, 14.5083], cuisine: [slovenian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:00-21:30",
      why: "Regional dishes in the castle yard" }
  - { name: Figovec, aka: [Slovenska hiša Figovec], area: Center, at: [46.0553, 14.5045], cuisine: [slovenian], price: 2, serves: [breakfast, lunch, dinner], hours: "09:00-23:00",
      why: "A carters' inn with fried chicken" }
  - { name: Gostilna Šestica, area: Center, at: [46.0540, 14.5043], cuisine: [slovenian], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-22:00",
      why: "Beef broth and roasts since 1776" }
  - { name: Gostilna As, area: Center, at: [46.0517, 14.5045], cuisine: [seafood, mediterranean], price: 4, serves: [lunch, dinner], hours: "Tu-Sa 12:00-23:00", book: advised,
      why: "Adriatic fish in a hidden court" }
  - { name: Zvezda, area: Center, at: [46.0505, 14.5048], cuisine: [cafe, bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Mo-Sa 08:00-21:00; Su 10:00-20:00",
      why: "The cake counter on Congress Square" }
  - { name: Foculus, area: Center, at: [46.0480, 14.5022], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-23:00", kids: great,
      why: "Sixty pizzas under a leafy vault" }
  - { name: Le Petit Café, area: Center, at: [46.0468, 14.5028], cuisine: [french, cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-23:00",
      why: "Long breakfasts opposite Križanke" }
  - { name: Sarajevo '84, area: Center, at: [46.0528, 14.5043], cuisine: [bosnian], price: 1, serves: [lunch, dinner], hours: "12:00-22:00",
      why: "Ćevapi amid Yugoslav memorabilia" }
  - { name: Abi Falafel, area: Tabor, at: [46.0524, 14.5125], cuisine: [middle-eastern], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:00-22:00",
      why: "The students' falafel plate" }
  - { name: Pod Rožnikom, aka: [Čad], area: Rožnik, at: [46.0528, 14.4795], cuisine: [serbian], price: 2, serves: [lunch, dinner], hours: "12:00-22:00",
      why: "Charcoal grills at the forest edge" }
dayTrips:
  - name: Lake Bled
    aka: [Bled]
    at: [46.3685, 14.1085]
    by: bus
    minutes: 90
    how: "Buses leave at least hourly and stop near the lake; Lesce-Bled railway station is four kilometres away."
    about: "An Alpine lake with a church on its island and a castle on its cliff."
    sights:
      - { name: Bled Island, is: boat, at: [46.3660, 14.1075], fame: 5, minutes: 100, tags: [views, religion], setting: outdoor, price: 3, hours: "09:00-16:00; Apr-Oct 09:00-18:00", kids: great, effort: moderate,
          why: "Rowed across to ring the wishing bell", about: "Standing oarsmen take canopied pletna boats from the town shore to the foot of 99 steps." }
      - { name: Bled Castle, is: castle, at: [46.3697, 14.1005], fame: 4, minutes: 80, tags: [views, history], setting: mixed, price: 2, daylight: true, hours: "08:00-18:00", effort: moderate,
          why: "A terrace 130 metres over the water", about: "The bishops of Brixen held this rock from 1011, and the view is the reason to climb it." }
      - { name: Bled lakeside path, is: hike, at: [46.3640, 14.1060], fame: 4, minutes: 100, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
          why: "Six level kilometres round the shore", about: "The circuit passes Tito's villa and a swimming beach at the west end." }
    eateries:
      - { name: Kavarna Park, at: [46.3678, 14.1095], cuisine: [cafe], price: 2, serves: [lunch, snack], hours: "10:00-19:00",
          why: "Birthplace of the Bled cream slice" }
  - name: Postojna
    at: [45.7825, 14.2040]
    by: bus
    minutes: 75
    around: taxi
    how: "Some buses go right to the cave. Predjama is nine kilometres on, by summer shuttle or taxi."
    about: "Limestone country hollowed out by the Pivka river."
    sights:
      - { name: Postojna Cave, aka: [Postojnska jama], is: nature, at: [45.7827, 14.2037], fame: 4, minutes: 105, tags: [nature, adventure], setting: indoor, price: 3, hours: "10:00-11:45,12:00-13:45,15:00-16:45", kids: great, book: advised, everyDay: true, daylight: false,
          why: "A train ride through stalactite halls", about: "Timed tours cover five kilometres and end at a tank of blind olms.", tip: "It is 10°C inside all year, and winter has only about three tours a day." }
      - { name: Predjama Castle, is: castle, at: [45.8158, 14.1268], fame: 4, minutes: 70, tags: [history, architecture], setting: mixed, price: 2, hours: "10:00-16:00", kids: great, effort: moderate, everyDay: true,
          why: "A castle wedged in a cave mouth", about: "A robber knight outlasted a siege here by bringing food through the tunnels behind." }
  - name: Piran
    at: [45.5285, 13.5685]
    by: car
    minutes: 100
    how: "Drive the A1 and park at Fornače outside the town; coaches take about two and a half hours."
    about: "A Venetian salt port on a point in the Adriatic."
    sights:
      - { name: Tartini Square, is: quarter, at: [45.5286, 13.5684], fame: 4, minutes: 90, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7",
          why: "A marble oval where the harbour was", about: "Alleys lead from it up to St George's bell tower and out to the bathing rocks." }
      - { name: Walls of Piran, is: viewpoint, at: [45.5280, 13.5722], fame: 3, minutes: 45, tags: [views, history], setting: outdoor, price: 1, hours: "09:00-17:00", effort: moderate,
          why: "Red roofs, with Italy and Croatia beyond", about: "A short run of battlements crosses the neck of the peninsula." }
