name: Dolomites
aka: [Dolomiti, Dolomiten, Ortisei, Val Gardena, Cortina d'Ampezzo]
depth: full
country: IT
region: europe
timeZone: Europe/Rome
at: [46.5750, 11.6720]
categories: [adventure]
rhythm: nature
tagline: Pale towers over green meadows
expect: >-
  The Dolomites are separate massifs divided by valleys that speak German, Ladin and Italian, with lifts to spare you most of the climbing and huts that cook very well.
  Walking runs from mid-June to early October and skiing from December to early April; between them most lifts, hotels and restaurants close.
  Passes are slow, August is packed, and the famous spots increasingly need a booking.
highlights: [The tilted ridge of Seceda, The circuit of the Tre Cime, Dumplings at a hut on the Alpe di Siusi, Pink rock at sunset]
bestMonths: [6, 7, 8, 9]
nights: [4, 8]
climate:
  highC: [2, 4, 8, 12, 17, 21, 23, 22, 18, 13, 6, 2]
  lowC: [-7, -6, -3, 1, 5, 9, 11, 10, 7, 3, -2, -6]
  rainDays: [4, 4, 6, 8, 11, 13, 13, 12, 9, 8, 7, 5]
transport:
  mode: car
  kmh: 32
  accessMinutes: 8
  advice: >-
    Hotels in South Tyrol usually give a guest pass for the buses, which climb the passes in summer. A car is needed to cross between valleys in a day; park before 9.
    Note the time of the last lift down, and be off ridges before afternoon storms.
  links: [[Val Gardena, Sella passes, car, 35], [Val Gardena, Alta Badia, car, 55], [Val Gardena, Falzarego, car, 85], [Val Gardena, Cortina, car, 110], [Val Gardena, Val di Funes, car, 50], [Val Gardena, Val di Fassa, car, 75], [Val Gardena, Castelrotto, car, 25], [Sella passes, Alta Badia, car, 35], [Sella passes, Falzarego, car, 65], [Sella passes, Cortina, car, 90], [Sella passes, Val di Fassa, car, 50], [Sella passes, Val di Funes, car, 80], [Alta Badia, Falzarego, car, 35], [Alta Badia, Cortina, car, 60], [Falzarego, Cortina, car, 30], [Val di Funes, Alta Badia, car, 90], [Val di Funes, Castelrotto, car, 50], [Val di Funes, Val di Fassa, car, 80], [Val di Funes, Falzarego, car, 115], [Val di Funes, Cortina, car, 125], [Castelrotto, Alta Badia, car, 75], [Castelrotto, Falzarego, car, 105], [Castelrotto, Cortina, car, 130], [Castelrotto, Val di Fassa, car, 60], [Val di Fassa, Alta Badia, car, 85], [Val di Fassa, Falzarego, car, 105], [Val di Fassa, Cortina, car, 130]]
areas:
  - { name: Val Gardena, aka: [Ortisei, Selva, Gröden], at: [46.5700, 11.7000], stay: true, about: "Three woodcarving villages with lifts from the main street." }
  - { name: Castelrotto, aka: [Kastelruth, Siusi], at: [46.5670, 11.5600], stay: true, about: "Farming villages on a sunny shelf below the Sciliar." }
  - { name: Sella passes, at: [46.5100, 11.7800], about: "The hairpin roads around a fortress-shaped massif." }
  - { name: Alta Badia, aka: [Corvara], at: [46.5500, 11.8740], stay: true, about: "A central Ladin valley known for its kitchens." }
  - { name: Falzarego, at: [46.5190, 12.0090], about: "A high pass that was the front line in 1915." }
  - { name: Cortina, at: [46.5375, 12.1365], stay: true, about: "The fashionable Olympic resort, and the base for the eastern peaks." }
  - { name: Val di Funes, aka: [Villnöss], at: [46.6420, 11.7150], about: "A dead-end valley of farms under the Odle spires." }
  - { name: Val di Fassa, aka: [Carezza], at: [46.4200, 11.6300], about: "The Trentino side and the pass beneath the Catinaccio." }
hubs:
  - { name: Verona Airport, is: airport, code: VRN, at: [45.4020, 10.9030], by: car, minutes: 135, how: "Take the A22 north to Bolzano Nord or Chiusa." }
  - { name: Innsbruck Airport, is: airport, code: INN, at: [47.2576, 11.3515], by: car, minutes: 100, how: "Cross the Brenner Pass and leave the motorway at Chiusa." }
  - { name: Venice Marco Polo Airport, is: airport, code: VCE, at: [45.5050, 12.3400], by: car, minutes: 210, how: "Cortina is two hours away by road or coach, and Val Gardena much further." }
  - { name: Bolzano station, is: station, at: [46.4967, 11.3583], by: bus, minutes: 65, how: "Bus 350 runs from the bus station nearby to Ortisei and Selva." }
dishes:
  - { name: canederli, for: meal, about: "Bread dumplings with speck, cheese or spinach, in broth or butter." }
  - { name: Schlutzkrapfen, for: meal, about: "Rye half-moons filled with spinach and curd cheese." }
  - { name: casunziei, for: meal, about: "Cortina's beetroot ravioli under poppy seeds." }
  - { name: speck, for: snack, about: "Lightly smoked mountain ham, served on a board with brittle rye bread." }
  - { name: Kaiserschmarrn, for: snack, diets: [vegetarian], about: "A torn, sugared pancake with lingonberry jam." }
  - { name: a Hugo, for: drink, about: "Prosecco with elderflower and mint, a South Tyrolean invention." }
sights:
  - { name: Seceda, is: ride, area: Val Gardena, at: [46.5765, 11.6750], fame: 5, minutes: 210, tags: [views, nature], setting: outdoor, price: 4, hours: "Jun-Oct 08:30-17:30; Dec 8-Mar 08:30-16:30", best: morning, book: advised, effort: moderate,
      why: "A meadow that ends in a row of blades", about: "Two lifts from Ortisei reach 2,500 metres, a short climb from the view along the Odle ridge." }
  - { name: Alpe di Siusi, aka: [Seiser Alm], is: hike, area: Val Gardena, at: [46.5728, 11.6712], fame: 5, minutes: 240, tags: [nature, views], setting: outdoor, price: 3, hours: "May 25-Oct 08:30-17:30; Dec 8-Mar 08:30-16:30", kids: great,
      why: "Europe's largest high pasture", about: "The red gondola from Ortisei opens up rolling tracks among hay barns, facing the Sassolungo." }
  - { name: Sass Pordoi, is: ride, area: Sella passes, at: [46.4883, 11.8108], fame: 4, minutes: 100, tags: [views], setting: outdoor, price: 3, hours: "May 25-Oct 20 09:00-17:00; Dec 26-Mar 20 09:00-16:00",
      why: "Four minutes to a stone desert", about: "A cable car from the pass lands on the Sella plateau at 2,950 metres." }
  - { name: Lagazuoi, is: ride, area: Falzarego, at: [46.5195, 12.0085], fame: 4, minutes: 130, tags: [views, history], setting: outdoor, price: 3, hours: "Jun 10-Oct 15 09:00-16:40; Dec 26-Mar 09:00-16:00",
      why: "A summit hollowed out by war", about: "The cable car rises to a hut terrace above tunnels dug by Italian troops.", tip: "Walking down through the tunnels needs a helmet, a torch and two more hours." }
  - { name: Cinque Torri, is: hike, area: Falzarego, at: [46.5190, 12.0380], fame: 4, minutes: 140, tags: [history, views, nature], setting: outdoor, price: 2, hours: "Jun 15-Oct 5 09:00-16:45", kids: great, effort: moderate,
      why: "Restored trenches among rock towers", about: "A chairlift leads to an easy loop past dugouts, with climbers overhead." }
  - { name: Santa Maddalena viewpoint, aka: [St. Magdalena], is: hike, area: Val di Funes, at: [46.6415, 11.7150], fame: 4, minutes: 90, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: afternoon, effort: moderate,
      why: "The church-and-spires calendar picture", about: "Farm lanes closed to visitors' cars climb from the village car park." }
  - { name: St John in Ranui, aka: [San Giovanni in Ranui], is: landmark, area: Val di Funes, at: [46.6365, 11.7225], fame: 3, minutes: 25, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "An onion dome alone in a field", about: "The 1744 chapel is on private land, with a free platform by the road." }
  - { name: Adolf Munkel Trail, is: hike, area: Val di Funes, at: [46.6355, 11.7640], fame: 3, minutes: 230, tags: [nature, views], setting: outdoor, price: 1, hours: "May 25-Oct 24/7", effort: moderate,
      why: "Through pines at the foot of the Odle", about: "A nine-kilometre loop from Zannes passes several dairy huts." }
  - { name: Lake Carezza, aka: [Lago di Carezza, Karersee], is: nature, area: Val di Fassa, at: [46.4105, 11.5755], fame: 4, minutes: 45, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
      why: "The Latemar mirrored in green water", about: "A fenced path circles a small lake that is fullest in June and frozen in winter." }
  - { name: Gardena Pass, aka: [Passo Gardena], is: viewpoint, area: Sella passes, at: [46.5497, 11.8090], fame: 4, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Watch the Sella's walls turn pink", about: "Grassy knolls above the road look down into two valleys.", tip: "Snow and summer traffic limits can shut the road, so check before setting out." }
  - { name: Sassolungo gondola, aka: [Forcella del Sassolungo], is: ride, area: Sella passes, at: [46.5090, 11.7570], fame: 3, minutes: 90, tags: [views, adventure], setting: outdoor, price: 3, hours: "Jun 20-Sep 08:30-16:30", effort: moderate,
      why: "Stand-up cabins like white wardrobes", about: "Attendants bundle you aboard two at a time for the ride to a notch at 2,685 metres." }
  - { name: Viel del Pan, is: hike, area: Sella passes, at: [46.4875, 11.8125], fame: 3, minutes: 170, tags: [views, nature], setting: outdoor, price: 0, hours: "Jun 20-Oct 10 24/7", effort: moderate,
      why: "A balcony path facing the Marmolada", about: "An old flour traders' route contours from the Pordoi Pass opposite the shrinking glacier." }
  - { name: Vallunga, aka: [Langental], is: hike, area: Val Gardena, at: [46.5640, 11.7740], fame: 3, minutes: 120, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A flat valley between sheer walls", about: "A track from Selva passes a chapel and grazing horses, and is trodden all winter." }
  - { name: Resciesa, aka: [Raschötz], is: hike, area: Val Gardena, at: [46.5785, 11.6735], fame: 3, minutes: 170, tags: [views, nature], setting: outdoor, price: 3, hours: "Jun-Oct 8 08:30-17:00",
      why: "The quiet ridge next to Seceda", about: "A funicular and a gentle path lead to a summit cross." }
  - { name: Sellaronda ski circuit, is: activity, area: Val Gardena, at: [46.5535, 11.7615], fame: 4, minutes: 360, tags: [sport, views, adventure], setting: outdoor, price: 4, hours: "Dec 8-Apr 3 08:30-16:30", effort: hard,
      why: "Four passes on skis in one day", about: "About 40 km of lifts and pistes circle the massif; intermediates should start by 10." }
  - { name: Ortisei centre, is: quarter, area: Val Gardena, at: [46.5748, 11.6725], fame: 3, minutes: 45, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Painted hotels and carvers' windows", about: "A pedestrian street links the parish church with the chapel of St Anthony." }
  - { name: Museum Gherdëina, is: museum, area: Val Gardena, at: [46.5757, 11.6738], fame: 2, minutes: 55, tags: [art, history], setting: indoor, price: 1, hours: "May 20-Oct,Jan 7-Mar Tu-Fr 10:00-12:00,14:00-18:00",
      why: "Four centuries of saints and dolls", about: "The valley's carvings share a house with fossils from the reef that became these peaks." }
  - { name: Mar Dolomit, is: spa, area: Val Gardena, at: [46.5722, 11.6745], fame: 2, minutes: 100, tags: [wellness], setting: indoor, price: 2, hours: "Jun 10-Oct 10,Dec 8-Mar Tu-Su 14:00-20:30", kids: great,
      why: "Warm pools for a rainy afternoon", about: "Ortisei's public baths have slides, and a separate nude sauna for adults." }
  - { name: Castelrotto village, is: quarter, area: Castelrotto, at: [46.5675, 11.5597], fame: 3, minutes: 55, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Frescoed houses and a huge bell tower", about: "A path lined with chapels climbs the wooded knoll behind the square." }
  - { name: Lake Fiè, aka: [Völser Weiher], is: nature, area: Castelrotto, at: [46.5215, 11.5240], fame: 2, minutes: 80, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A pond warm enough to swim in", about: "Wooden decks and rowing boats lie below the Sciliar, and skaters come in January." }
  - { name: Pisciadù waterfalls walk, is: hike, area: Alta Badia, at: [46.5510, 11.8550], fame: 2, minutes: 80, tags: [nature], setting: outdoor, price: 0, hours: "May 15-Oct 24/7", kids: great,
      why: "A pushchair stroll under the Sella", about: "A meadow track from Colfosco ends at picnic tables by the stream." }
  - { name: Giau Pass, aka: [Passo Giau], is: viewpoint, area: Cortina, at: [46.4827, 12.0535], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "May-Oct 24/7", daylight: true,
      why: "Open pasture below Ra Gusela", about: "The broadest panorama that you can drive to, at 2,236 metres." }
  - { name: Corso Italia, is: quarter, area: Cortina, at: [46.5375, 12.1365], fame: 3, minutes: 50, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Cortina's parade of smart coats", about: "Boutiques and wine bars surround the basilica's white campanile." }
  - { name: Selva village, is: quarter, area: Val Gardena, at: [46.5550, 11.7600], fame: 2, minutes: 50, tags: [nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A nightcap at the head of the valley", about: "The bars along Strada Meisules are loud in the ski season and mellow in summer." }
eateries:
  - { name: Tubladel, area: Val Gardena, at: [46.5745, 11.6785], cuisine: [tyrolean, grill], price: 3, serves: [dinner], hours: "Jun-Oct,Dec-Mar 18:00-22:00", book: advised, why: "Venison in a room of old barn wood" }
  - { name: Mauriz Keller, area: Val Gardena, at: [46.5745, 11.6735], cuisine: [pizza, tyrolean], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-14:00,17:30-22:00", kids: great, why: "Pizza and dumplings in the centre" }
  - { name: Anna Stuben, area: Val Gardena, at: [46.5770, 11.6670], cuisine: [fine-dining], price: 4, serves: [dinner], hours: "Jun-Sep,Dec 10-Mar Mo-Sa 19:00-21:30", book: required, kids: no, why: "Tasting menus in panelled parlours" }
  - { name: Cascade, area: Val Gardena, at: [46.5732, 11.6735], cuisine: [italian, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-14:00,18:00-22:00; Nov off", why: "Pasta beside the river" }
  - { name: Café Corso, area: Val Gardena, at: [46.5753, 11.6725], cuisine: [cafe], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "08:30-19:00", why: "Strudel on the pedestrian street" }
  - { name: Baita Sofie, area: Val Gardena, at: [46.5975, 11.7275], cuisine: [tyrolean], price: 3, serves: [lunch], hours: "Jun 10-Oct 10,Dec 10-Mar 11:00-16:00", why: "A serious wine cellar at 2,410 metres", tip: "It is ten minutes' walk below the top of the Seceda lift." }
  - { name: Malga Sanon, area: Val Gardena, at: [46.5470, 11.6690], cuisine: [tyrolean], price: 2, serves: [lunch], hours: "Jun 10-Oct 10,Dec 20-Mar 11:00-16:00", kids: great, why: "Kaiserschmarrn out on the meadow", tip: "Walk half an hour from the top of the Alpe di Siusi gondola." }
  - { name: La Bula, area: Val Gardena, at: [46.5545, 11.7605], cuisine: [pizza, tyrolean], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Jun 15-Sep,Dec 8-Mar 12:00-14:00,18:00-22:00", why: "A dependable pizzeria in Selva" }
  - { name: Zum Turm, area: Castelrotto, at: [46.5678, 11.5595], cuisine: [tyrolean], price: 2, serves: [lunch, dinner], hours: "Th-Tu 12:00-14:00,18:00-20:30; Nov off", why: "A village inn under the campanile" }
  - { name: Rifugio Maria, area: Sella passes, at: [46.5003, 11.8080], cuisine: [italian], price: 2, serves: [lunch], hours: "May 25-Oct 20 11:30-15:30", why: "Polenta at the Sass Pordoi top station" }
  - { name: Rifugio Jimmi, area: Sella passes, at: [46.5550, 11.8110], cuisine: [tyrolean], price: 2, serves: [lunch], hours: "Jun 15-Sep,Dec 10-Mar 11:30-16:00", why: "Dumplings a short climb above the pass" }
  - { name: Rifugio Lagazuoi, area: Falzarego, at: [46.5277, 12.0080], cuisine: [italian], price: 2, serves: [lunch], hours: "Jun 10-Oct 15,Dec 26-Mar 11:30-15:30", why: "Goulash on the summit terrace" }
  - { name: Rifugio Scoiattoli, area: Falzarego, at: [46.5085, 12.0465], cuisine: [italian], price: 2, serves: [lunch], hours: "Jun 15-Sep 25,Dec 26-Mar 11:30-15:30", why: "Fresh pasta facing the five towers" }
  - { name: Adlerkeller, area: Alta Badia, at: [46.5480, 11.8745], cuisine: [ladin, grill], price: 3, serves: [dinner], hours: "Jun 20-Sep 20,Dec 8-Mar 18:00-22:00", why: "Ladin dishes in a Corvara cellar" }
  - { name: Ristorante 5 Torri, area: Cortina, at: [46.5385, 12.1365], cuisine: [italian, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-14:30,18:30-22:00; May,Nov off", why: "Casunziei without Cortina prices" }
  - { name: Pitzock, area: Val di Funes, at: [46.6405, 11.6900], cuisine: [tyrolean], price: 3, serves: [lunch, dinner], hours: "Fr-Mo 12:00-14:00,18:30-21:00", book: advised, why: "The valley's own breed of lamb" }
dayTrips:
  - { name: Tre Cime and Misurina, at: [46.6000, 12.2750], by: car, minutes: 145, around: car, how: "Go by the Val Pusteria and Dobbiaco. The toll road to Rifugio Auronzo must be reserved online.", about: "The three north faces that stand for the whole range.",
      sights: [
        { name: Tre Cime di Lavaredo circuit, aka: [Drei Zinnen, Tre Cime di Lavaredo], is: hike, at: [46.6124, 12.2960], fame: 5, minutes: 240, tags: [views, nature], setting: outdoor, price: 3, hours: "Jun 10-Oct 15 07:00-19:00", effort: moderate, book: required, why: "Ten kilometres round the three towers", about: "A broad track crosses Forcella Lavaredo to the Locatelli hut, with a rougher return." },
        { name: Lake Misurina, is: nature, at: [46.5825, 12.2540], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", why: "Sorapiss behind a yellow sanatorium", about: "A level path circles the water at the foot of the toll road." } ] }
  - { name: Braies and Val Pusteria, at: [46.7400, 12.0200], by: car, minutes: 100, around: car, how: "Drive by Bressanone and Brunico. From July to mid-September the lake road needs a parking or bus booking.", about: "The most photographed lake, and the market town on the way.",
      sights: [
        { name: Lake Braies, aka: [Lago di Braies, Pragser Wildsee], is: nature, at: [46.6990, 12.0850], fame: 5, minutes: 120, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", why: "Wooden boats on emerald water", about: "The shore path takes an hour or so under the Croda del Becco, and is partly shut in winter." },
        { name: Brunico old town, is: quarter, at: [46.7955, 11.9370], fame: 2, minutes: 60, tags: [shopping, history], setting: outdoor, price: 0, hours: "24/7", why: "One gabled street below a castle", about: "Painted gates close each end of the Stadtgasse." } ] }
  - { name: Bolzano, aka: [Bozen], at: [46.4983, 11.3548], by: car, minutes: 45, how: "Drive or take bus 350 down the valley.", about: "South Tyrol's capital, and the answer to rain or the closed season.",
      sights: [
        { name: South Tyrol Museum of Archaeology, aka: [Ötzi Museum], is: museum, at: [46.4999, 11.3495], fame: 4, minutes: 100, tags: [history, science], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 1,May 1,Dec 25 off", book: advised, kids: great, why: "Ötzi the Iceman and all his kit", about: "The 5,300-year-old body lies in a cold cell, near his axe, cap and leggings." },
        { name: Piazza delle Erbe and the arcades, is: market, at: [46.4997, 11.3523], fame: 3, minutes: 60, tags: [food, shopping], setting: mixed, price: 0, hours: "Mo-Fr 08:00-19:00; Sa 08:00-13:00", why: "Speck and apples at a medieval market", about: "Stalls stand at the end of the porticoed main street." },
        { name: Renon cable car, is: ride, at: [46.4988, 11.3645], fame: 3, minutes: 90, tags: [views], setting: mixed, price: 2, daylight: true, hours: "07:00-21:00", why: "Over the vineyards to Soprabolzano", about: "Twelve minutes up, a narrow-gauge tram runs on along the plateau." } ],
      eateries: [ { name: Wirtshaus Vögele, at: [46.4990, 11.3523], cuisine: [tyrolean], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 11:30-15:00,18:00-22:00", why: "Schlutzkrapfen in Biedermeier rooms" } ] }
