name: Kotor
aka: [Bay of Kotor, Boka Kotorska, Cattaro]
depth: full
country: ME
region: europe
timeZone: Europe/Podgorica
at: [42.4247, 18.7705]
categories: [hidden-gems]
rhythm: nature
tagline: Venetian walls at the end of a deep bay
expect: >-
  Kotor is a small walled port wedged under a mountain, on a winding bay lined with sea captains' villages.
  Cruise ships flood the lanes by day from April to October, and the single shore road jams in summer, so see the town early or late.
  Swimming is from jetties and pebbles. Winter is very wet, with much closed outside the walls.
highlights: [The climb up the walls to San Giovanni, A boat from Perast to its island church, Mussels at the water's edge, The view from Lovćen]
bestMonths: [5, 6, 9, 10]
nights: [2, 5]
climate:
  highC: [12, 13, 16, 19, 24, 28, 31, 31, 27, 22, 17, 13]
  lowC: [3, 4, 6, 9, 13, 17, 19, 19, 16, 12, 8, 4]
  rainDays: [11, 11, 10, 10, 8, 5, 3, 4, 7, 10, 13, 13]
closingDays: Jan 1,Jan 7 off
transport:
  mode: taxi
  kmh: 28
  accessMinutes: 8
  advice: >-
    The old town is closed to cars. Blue Line buses run about hourly to Perast and Risan, and taxis are fair if ordered by phone or through your hotel.
    A hire car helps for the mountains, though parking is scarce and some roads are a single lane.
  links: [[Old Town, Perast, taxi, 25], [Old Town, Tivat, taxi, 25], [Perast, Tivat, taxi, 45], [Prčanj, Perast, taxi, 40], [Prčanj, Dobrota, taxi, 25], [Prčanj, Tivat, taxi, 30], [Dobrota, Tivat, taxi, 30], [Old Town, Risan, taxi, 30], [Prčanj, Risan, taxi, 45], [Tivat, Risan, taxi, 50]]
areas:
  - { name: Old Town, aka: [Stari Grad], at: [42.4247, 18.7712], stay: true, about: "A triangle of marble lanes, with bells and bar music at night." }
  - { name: Dobrota, at: [42.4500, 18.7660], stay: true, about: "A long waterfront of stone houses and bathing jetties." }
  - { name: Perast, at: [42.4865, 18.6990], stay: true, about: "One street of baroque palaces facing two islets." }
  - { name: Risan, aka: [Morinj], at: [42.5140, 18.6950], about: "The bay's oldest settlement and its quiet northern arm." }
  - { name: Prčanj, aka: [Stoliv], at: [42.4570, 18.7420], about: "The shadier western shore, on a very narrow road." }
  - { name: Tivat, at: [42.4330, 18.6950], about: "The airport and yacht marina beyond the tunnel." }
hubs:
  - { name: Tivat Airport, is: airport, code: TIV, at: [42.4047, 18.7233], by: taxi, minutes: 20, how: "Agree the fare or book ahead for the short ride through the tunnel." }
  - { name: Podgorica Airport, is: airport, code: TGD, at: [42.3594, 19.2519], by: taxi, minutes: 110, how: "Book a transfer, or take a taxi to the city's bus station." }
  - { name: Kotor bus station, is: coach, at: [42.4197, 18.7715], by: walk, minutes: 10, how: "Walk north to the Gurdić Gate or along the quay." }
  - { name: Port of Kotor, is: port, at: [42.4255, 18.7680], by: walk, minutes: 5, how: "Ships and tenders land opposite the Sea Gate." }
dishes:
  - { name: mussels na buzaru, for: meal, about: "Farmed in the bay and cooked with wine, garlic and breadcrumbs." }
  - { name: black risotto, for: meal, about: "Rice with cuttlefish and its ink." }
  - { name: Njeguši pršut, for: snack, about: "Beech-smoked ham from the village over the mountain." }
  - { name: Kotor krempita, for: snack, about: "A custard slice with three layers of pastry." }
  - { name: Vranac, for: drink, about: "Montenegro's inky native red." }
sights:
  - { name: Kotor old town lanes, aka: [Square of Arms, Sea Gate], is: quarter, area: Old Town, at: [42.4249, 18.7697], fame: 5, minutes: 90, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Small squares, palaces and many cats", about: "The Sea Gate of 1555 opens on a leaning clock tower and a maze with no straight street." }
  - { name: San Giovanni Fortress, aka: [Kotor city walls, Castle of San Giovanni], is: castle, area: Old Town, at: [42.4260, 18.7728], fame: 5, minutes: 130, tags: [views, history], setting: outdoor, price: 2, hours: "07:00-20:00", best: morning, daylight: true, effort: hard,
      why: "1,350 steps up the ramparts", about: "The walls zigzag past a votive church to a ruined fort 260 metres above the roofs.", tip: "The slope is in shade until mid-morning, and the stone is slick when wet." }
  - { name: Our Lady of the Rocks, aka: [Gospa od Škrpjela], is: church, area: Perast, at: [42.4866, 18.6980], fame: 5, minutes: 70, tags: [religion, art, views], setting: mixed, price: 2, hours: "Apr-Oct 09:00-17:00", kids: great,
      why: "A church on an island made by sailors", about: "Boats cross from Perast's quay in five minutes to a nave lined with silver votive plaques." }
  - { name: Perast waterfront, is: quarter, area: Perast, at: [42.4862, 18.6988], fame: 4, minutes: 65, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Captains' palaces on a quiet quay", about: "St Nicholas's tall belfry marks the middle of a town that once had its own fleet." }
  - { name: St Tryphon's Cathedral, aka: [Kotor Cathedral], is: church, area: Old Town, at: [42.4241, 18.7715], fame: 4, minutes: 40, tags: [religion, architecture], setting: indoor, price: 1, hours: "09:00-17:00; Su 12:00-17:00",
      why: "Romanesque columns from 1166", about: "Behind mismatched towers are a carved altar canopy and an upstairs chapel of relics." }
  - { name: Blue Cave speedboat trip, is: boat, area: Old Town, at: [42.4268, 18.7685], fame: 4, minutes: 190, tags: [nature, adventure, views], setting: outdoor, price: 3, hours: "Apr 15-Oct 09:00-12:10,15:00-18:10", book: advised,
      why: "The whole bay and a glowing sea cave", about: "Boats pass a submarine tunnel and Mamula fort before a swim on the open coast." }
  - { name: Kotor Cable Car, is: ride, area: Tivat, at: [42.3985, 18.7480], fame: 4, minutes: 140, tags: [views, adventure], setting: outdoor, price: 2, hours: "May-Oct 15 10:00-20:00", best: sunset, kids: great,
      why: "Up 1,300 metres in eleven minutes", about: "Gondolas rise from Dub to terraces and an alpine coaster on the side of Lovćen." }
  - { name: Maritime Museum of Montenegro, is: museum, area: Old Town, at: [42.4250, 18.7715], fame: 3, minutes: 45, tags: [history], setting: indoor, price: 1, hours: "Mo-Fr 09:00-17:00; Sa,Su 09:00-12:00",
      why: "Model ships in a baroque palace", about: "Portraits, charts and inlaid guns recall the bay's seafaring brotherhood." }
  - { name: St Luke's Church, is: church, area: Old Town, at: [42.4255, 18.7714], fame: 3, minutes: 15, tags: [religion, history], setting: indoor, price: 0, hours: "Apr-Oct 09:00-18:00",
      why: "One tiny church for two faiths", about: "Catholic and Orthodox altars stood side by side here for 150 years." }
  - { name: St Nicholas's Church, is: church, area: Old Town, at: [42.4258, 18.7713], fame: 3, minutes: 15, tags: [religion, art], setting: indoor, price: 0, everyDay: true, hours: "08:00-19:00; Su 11:30-19:00",
      why: "Incense and a silver iconostasis", about: "The twin-domed Serbian Orthodox church dates from 1909." }
  - { name: Cats Museum, is: museum, area: Old Town, at: [42.4254, 18.7721], fame: 2, minutes: 25, tags: [art, animals], setting: indoor, price: 1, hours: "May-Oct 10:00-18:00", kids: great,
      why: "Two rooms of feline postcards", about: "The small fee helps to feed the strays outside." }
  - { name: Kotor market, is: market, area: Old Town, at: [42.4238, 18.7700], fame: 3, minutes: 30, tags: [food, local-life], setting: mixed, price: 0, hours: "07:00-14:00", best: morning,
      why: "Figs, ham and cheese under the walls", about: "Stallholders offer tastes along the arcade south of the Sea Gate." }
  - { name: Kampana Tower and river walls, is: landmark, area: Old Town, at: [42.4262, 18.7692], fame: 3, minutes: 30, tags: [history, views], setting: outdoor, price: 0, hours: "08:00-20:00",
      why: "A rampart walk with hardly a climb", about: "The low northern wall overlooks the green Škurda." }
  - { name: Gurdić Gate by night, is: viewpoint, area: Old Town, at: [42.4224, 18.7716], fame: 3, minutes: 30, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Floodlit walls ringing the mountain", about: "Cross the drawbridge over the spring and look back from the quay." }
  - { name: Old Town wine bars, is: nightlife, area: Old Town, at: [42.4252, 18.7708], fame: 3, minutes: 70, tags: [nightlife, music], setting: mixed, price: 2, hours: "18:00-24:00", best: evening, kids: no,
      why: "Vranac once the ships have gone", about: "Tables and guitarists fill the alleys between St Luke's and the cathedral." }
  - { name: Ladder of Kotor, is: hike, area: Old Town, at: [42.4272, 18.7738], fame: 3, minutes: 200, tags: [views, nature, adventure], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: hard,
      why: "Seventy bends of old mule road", about: "The caravan route to Cetinje climbs behind the fortress; turn round when you have had enough." }
  - { name: Dobrota promenade, is: quarter, area: Dobrota, at: [42.4400, 18.7650], fame: 3, minutes: 70, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A level stroll past private harbours", about: "The old shore lane runs for kilometres beside shipowners' villas." }
  - { name: Kotor town beach, is: beach, area: Dobrota, at: [42.4330, 18.7685], fame: 2, minutes: 90, tags: [beach], setting: outdoor, price: 0, hours: "May 15-Oct 10 24/7", kids: great,
      why: "A quick dip ten minutes from the gate", about: "Pebbles and calm water, with kayaks for hire." }
  - { name: Perast Museum, is: museum, area: Perast, at: [42.4875, 18.6962], fame: 2, minutes: 35, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 09:00-15:00",
      why: "A captain's drawing room and balcony", about: "The Bujović Palace holds family portraits and captured banners." }
  - { name: Risan Roman mosaics, is: ruins, area: Risan, at: [42.5135, 18.6965], fame: 3, minutes: 30, tags: [history, art], setting: mixed, price: 1, hours: "May-Oct Tu-Su 09:00-17:00",
      why: "A rare portrait of the god of sleep", about: "The floors of a second-century villa lie under a shelter." }
  - { name: Bajova Kula beach, is: beach, area: Perast, at: [42.4835, 18.7370], fame: 2, minutes: 140, tags: [beach], setting: outdoor, price: 2, hours: "Jun-Sep 09:00-19:00",
      why: "Clear water below laurel woods", about: "A white-pebble cove is run as a beach club with loungers." }
  - { name: Gornji Stoliv walk, is: hike, area: Prčanj, at: [42.4720, 18.7130], fame: 2, minutes: 110, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Through chestnuts to an empty village", about: "A cobbled path climbs to a church terrace opposite Perast." }
  - { name: Prčanj church steps, aka: [Bogorodičin Hram], is: landmark, area: Prčanj, at: [42.4530, 18.7480], fame: 2, minutes: 30, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A cathedral-sized village church", about: "It took 120 years to build, at the top of a grand stair from the sea." }
  - { name: Porto Montenegro, is: quarter, area: Tivat, at: [42.4335, 18.6925], fame: 3, minutes: 75, tags: [shopping, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Superyachts and a Yugoslav submarine", about: "The old naval arsenal has become a palm-lined marina." }
eateries:
  - { name: Galion, area: Old Town, at: [42.4222, 18.7678], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "12:00-23:00", book: advised, why: "Fish on a deck facing the walls" }
  - { name: Konoba Scala Santa, area: Old Town, at: [42.4240, 18.7722], cuisine: [montenegrin, seafood], price: 2, serves: [lunch, dinner], hours: "11:00-23:00", why: "Mussels at the town's oldest tavern" }
  - { name: BBQ Tanjga, area: Old Town, at: [42.4208, 18.7705], cuisine: [grill], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 10:00-22:00", kids: great, why: "A butcher's heaped mixed grills" }
  - { name: Cesarica, area: Old Town, at: [42.4245, 18.7710], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "12:00-22:30", why: "Cuttlefish risotto in a back lane" }
  - { name: Bastion, area: Old Town, at: [42.4261, 18.7720], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:00-23:00", why: "Grilled squid by the River Gate" }
  - { name: Pizzeria Pronto, area: Old Town, at: [42.4246, 18.7707], cuisine: [pizza], price: 1, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "10:00-24:00", kids: great, why: "Big slices for a few euros" }
  - { name: Forza Cafe, area: Old Town, at: [42.4250, 18.7699], cuisine: [cafe], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-22:00", why: "Krempita under the clock tower" }
  - { name: Ladovina, area: Old Town, at: [42.4200, 18.7700], cuisine: [mediterranean], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-23:00", why: "A shady garden outside the crush" }
  - { name: Konoba Portun, area: Dobrota, at: [42.4525, 18.7655], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Apr-Oct 13:00-23:00", book: advised, why: "Octopus on a little stone jetty" }
  - { name: Stari Mlini, area: Dobrota, at: [42.4855, 18.7655], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "Apr-Oct 12:00-23:00", book: advised, why: "A 300-year-old mill with trout ponds" }
  - { name: Conte, area: Perast, at: [42.4860, 18.6988], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-22:30", why: "Sea bass in view of the islets" }
  - { name: Konoba Školji, area: Perast, at: [42.4868, 18.6975], cuisine: [montenegrin], price: 2, serves: [lunch, dinner], hours: "Apr-Oct 11:00-22:30", why: "Lamb baked under an iron lid" }
  - { name: Konoba Otok Bronza, area: Perast, at: [42.4864, 18.6984], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Apr-Oct 11:00-22:30", why: "Fish soup in a cool stone room" }
  - { name: Ćatovića Mlini, area: Risan, at: [42.4895, 18.6490], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "12:00-22:30; Jan off", book: advised, why: "Streams and geese at a family mill" }
  - { name: Bokeški Gušti, area: Prčanj, at: [42.4620, 18.7360], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", why: "Where locals go for buzara" }
  - { name: One, area: Tivat, at: [42.4338, 18.6930], cuisine: [mediterranean], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-23:00", why: "A brasserie beside the yachts" }
dayTrips:
  - { name: Lovćen and Cetinje, at: [42.4000, 18.8600], by: car, minutes: 75, around: car, how: "Climb the 25 numbered hairpins, a single lane in places, or hire a driver.", about: "The black mountain and the old royal capital behind it.",
      sights: [
        { name: Njegoš Mausoleum, is: landmark, at: [42.4000, 18.8375], fame: 4, minutes: 80, tags: [views, history], setting: mixed, price: 2, hours: "Apr 20-Oct 09:00-17:00", effort: moderate, why: "A poet-prince's tomb at 1,657 metres", about: "A tunnel of 461 steps leads to Meštrović's granite figure and a view of most of the country." },
        { name: Cetinje Monastery, is: church, at: [42.3878, 18.9218], fame: 3, minutes: 35, tags: [religion, history], setting: mixed, price: 0, hours: "08:00-18:00", why: "The seat of the prince-bishops", about: "Monks guard what is held to be John the Baptist's hand; cover legs and shoulders." },
        { name: King Nikola's Palace, is: palace, at: [42.3880, 18.9245], fame: 3, minutes: 45, tags: [history], setting: indoor, price: 1, hours: "Mo-Sa 09:00-16:00", why: "A very modest royal residence", about: "The rooms of Montenegro's only king keep their furniture and medals." } ],
      eateries: [ { name: Kod Pera na Bukovicu, at: [42.4270, 18.8370], cuisine: [montenegrin], price: 1, serves: [lunch, snack], hours: "Apr-Oct 09:00-18:00", why: "Ham and mead at an inn of 1881" } ] }
  - { name: Budva Riviera, at: [42.2780, 18.8600], by: bus, minutes: 50, how: "Buses leave about every half hour, and take far longer in August traffic.", about: "The country's busiest beaches, around a small walled town.",
      sights: [
        { name: Budva old town, is: quarter, at: [42.2780, 18.8378], fame: 4, minutes: 80, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", why: "A citadel with its feet in the sea", about: "The lanes were rebuilt stone by stone after the 1979 earthquake." },
        { name: Mogren Beach, is: beach, at: [42.2770, 18.8325], fame: 3, minutes: 100, tags: [beach], setting: outdoor, price: 0, hours: "May-Oct 24/7", kids: great, why: "Two coves joined by a hole in the rock", about: "A cliff path reaches them in five minutes from the walls." },
        { name: Sveti Stefan shore, aka: [Sveti Stefan], is: viewpoint, at: [42.2560, 18.8945], fame: 4, minutes: 60, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "The red-roofed islet from the beach", about: "The island is a private hotel, but the path through Miločer park is open." } ],
      eateries: [ { name: Jadran kod Krsta, at: [42.2825, 18.8410], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "10:00-23:00", why: "A family fish house since 1976" } ] }
  - { name: Lake Skadar, at: [42.2460, 19.0915], by: car, minutes: 90, around: car, how: "Drive by Budva and Petrovac to Virpazar.", about: "The largest lake in the Balkans, shared with Albania.",
      sights: [
        { name: Lake Skadar boat trip, is: boat, at: [42.2465, 19.0920], fame: 4, minutes: 130, tags: [nature, animals], setting: outdoor, price: 2, hours: "Mar 15-Nov 15 08:00-18:00", kids: great, why: "Water lilies and Dalmatian pelicans", about: "Wooden boats thread reed channels to open water and a swim." },
        { name: Besac Fortress, is: castle, at: [42.2440, 19.0935], fame: 2, minutes: 40, tags: [views, history], setting: outdoor, price: 1, hours: "Apr-Oct Tu-Su 10:00-18:00", effort: moderate, why: "An Ottoman lookout over the marsh", about: "The small restored fort is ten minutes' walk above the village." } ] }
