name: Santorini
aka: [Thira, Thera, Fira, Santorin]
depth: full
country: GR
region: europe
timeZone: Europe/Athens
at: [36.4180, 25.4320]
categories: [beach]
rhythm: beach
tagline: White villages on a volcano's rim
expect: >-
  Santorini is what remains of a volcano that blew up in the Bronze Age, with villages along a 300 m cliff, vines on the slope behind and black beaches below.
  It is dear, full of steps, and packed on cruise days from May to October.
  Most hotels, boats and restaurants close from November to March, when Fira is the only lively base.
  Cliff paths and the small ports are sometimes shut for rockfall, so heed the barriers.
highlights: [The cliff path from Fira to Oia, A Bronze Age town under the ash at Akrotiri, Assyrtiko above the caldera, Walking on the crater of Nea Kameni]
bestMonths: [5, 6, 9, 10]
nights: [3, 5]
climate:
  highC: [14, 15, 16, 19, 23, 27, 29, 29, 26, 23, 19, 16]
  lowC: [10, 10, 11, 13, 17, 21, 23, 23, 21, 18, 14, 11]
  rainDays: [8, 7, 6, 3, 2, 0, 0, 0, 1, 3, 6, 9]
closingDays: Jan 1,Dec 25 off
transport:
  mode: car
  kmh: 30
  accessMinutes: 10
  advice: >-
    KTEL buses fan out from Fira, so nearly every journey between villages means changing there.
    A small hire car saves time, though parking in Oia is hopeless near sunset. Taxis are few, so book transfers ahead.
areas:
  - { name: Fira, aka: [Thira, Firostefani], at: [36.4190, 25.4310], stay: true, about: "The capital and bus hub, with the museums and the bars." }
  - { name: Oia, aka: [Ia, Finikia], at: [36.4618, 25.3760], stay: true, about: "Cave houses and captains' mansions at the northern tip, at the highest prices." }
  - { name: Imerovigli, at: [36.4330, 25.4225], stay: true, about: "The highest and quietest of the cliff villages." }
  - { name: Pyrgos, aka: [Megalochori, Exo Gonia], at: [36.3830, 25.4490], about: "Hill villages and wineries in the middle of the island." }
  - { name: Kamari, at: [36.3760, 25.4830], stay: true, about: "A flat family resort with a long promenade under the flight path." }
  - { name: Perissa, aka: [Perivolos, Emporio, Vlychada], at: [36.3520, 25.4650], stay: true, about: "The south coast, with the longest beach and the cheapest rooms." }
  - { name: Akrotiri, at: [36.3570, 25.3980], about: "The thinly settled south-western horn of the island." }
hubs:
  - { name: Santorini Airport, aka: [Thira Airport], is: airport, code: JTR, at: [36.4030, 25.4735], by: taxi, minutes: 20, how: "Book a transfer, or take the KTEL bus to Fira, about hourly in summer." }
  - { name: Athinios Port, is: port, at: [36.3865, 25.4300], by: bus, minutes: 35, how: "Buses for Fira meet the ferries; the hairpin road jams when several dock together." }
dishes:
  - { name: fava, for: meal, diets: [vegetarian, vegan, gluten-free], about: "A warm purée of the island's yellow split peas with onion and capers." }
  - { name: tomatokeftedes, for: snack, diets: [vegetarian], about: "Fritters of small unwatered tomatoes and mint." }
  - { name: white aubergine, for: meal, diets: [vegetarian], about: "Sweeter than the purple kind, and grilled or baked with cheese in summer." }
  - { name: grilled octopus, for: meal, about: "Dried on a line in the sun, then charred and dressed with vinegar." }
  - { name: Assyrtiko, for: drink, about: "A dry, salty white from vines coiled into baskets against the wind." }
  - { name: Vinsanto, for: drink, about: "Amber dessert wine from grapes dried in the sun." }
sights:
  - { name: Oia village, aka: [Oia, Blue domes], is: quarter, area: Oia, at: [36.4618, 25.3760], fame: 5, minutes: 120, tags: [architecture, views, shopping], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "The blue domes from the postcards", about: "A marble lane along the rim, with stairs dropping between houses dug into the pumice.", tip: "Roofs and church terraces are private, however good the view." }
  - { name: Oia Castle, aka: [Castle of Agios Nikolaos], is: viewpoint, area: Oia, at: [36.4601, 25.3729], fame: 5, minutes: 60, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The sunset that gets a round of applause", about: "The stump of a Venetian fort facing the windmills and the open sea.", tip: "In summer the walls are taken two hours ahead." }
  - { name: Ancient Akrotiri, aka: [Akrotiri archaeological site], is: ruins, area: Akrotiri, at: [36.3514, 25.4035], fame: 5, minutes: 90, tags: [history], setting: indoor, price: 2, hours: "08:30-15:30; Nov-Mar Tu off; Mar 25,May 1,Dec 26 off", book: advised,
      why: "A Bronze Age town kept by ash", about: "Streets, drains and three-storey houses buried some 3,600 years ago, all under one roof.", tip: "It stays open later on most summer days. Labels are sparse, so a guide helps." }
  - { name: Fira to Oia walk, aka: [Caldera trail], is: hike, area: Fira, at: [36.4215, 25.4285], fame: 4, minutes: 240, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: hard, kids: dull,
      why: "Ten kilometres along the crater's edge", about: "Cobbles and loose cinders past lone chapels, without shade; a bus brings you back." }
  - { name: Fira clifftop, aka: [Fira], is: quarter, area: Fira, at: [36.4175, 25.4313], fame: 4, minutes: 75, tags: [views, shopping], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Terraces hung over the cruise ships", about: "The rim path runs from the Orthodox cathedral past jewellers to the old Catholic quarter." }
  - { name: Caldera cruise from Vlychada, is: boat, area: Perissa, at: [36.3368, 25.4355], fame: 4, minutes: 300, tags: [views, beach], setting: outdoor, price: 4, hours: "Apr-Aug 15:00-20:00; Sep-Oct 14:00-19:00", book: required, best: sunset,
      why: "The cliffs from a catamaran", about: "Morning and sunset sailings pass the Red and White beaches, with swims and a meal aboard." }
  - { name: Museum of Prehistoric Thera, is: museum, area: Fira, at: [36.4163, 25.4325], fame: 4, minutes: 70, tags: [history, art], setting: indoor, price: 2, hours: "We-Mo 08:30-15:30; Mar 25,May 1,Dec 26 off",
      why: "Akrotiri's frescoes and a gold ibex", about: "Wall paintings, pots and plaster casts of furniture lifted from the buried town." }
  - { name: Perissa Beach, aka: [Black Beach], is: beach, area: Perissa, at: [36.3545, 25.4745], fame: 4, minutes: 180, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Black sand under a bare mountain", about: "Kilometres of coarse volcanic grit, sheltered from the north wind and lined with tavernas.", tip: "The sand burns bare feet by noon." }
  - { name: Pyrgos village, aka: [Pyrgos Kallistis], is: quarter, area: Pyrgos, at: [36.3832, 25.4495], fame: 4, minutes: 75, tags: [history, architecture, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Lanes spiralling to a Venetian fort", about: "The former capital, with dozens of churches and a view of the whole island from the top." }
  - { name: Santo Wines, is: activity, area: Pyrgos, at: [36.3875, 25.4368], fame: 4, minutes: 90, tags: [food, views], setting: mixed, price: 3, hours: "10:00-20:00; Nov-Mar 10:00-17:00", best: sunset, kids: dull, book: advised,
      why: "A tasting flight on the cliff edge", about: "The growers' co-operative pours its wines on terraces above the ferry port." }
  - { name: Red Beach viewpoint, aka: [Red Beach, Kokkini Paralia], is: viewpoint, area: Akrotiri, at: [36.3477, 25.3965], fame: 4, minutes: 30, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Rust-coloured cliffs over dark water", about: "A short rough path from the chapel leads to a look at the cove.", tip: "The beach itself is under falling rock and officially off limits." }
  - { name: Ancient Thera, is: ruins, area: Kamari, at: [36.3665, 25.4745], fame: 3, minutes: 100, tags: [history, views], setting: outdoor, price: 2, hours: "Th-Tu 08:30-15:30; Mar 25,May 1,Dec 26 off", best: morning, effort: moderate,
      why: "A Greek city on a windy ridge", about: "A theatre, market place and rock carvings 360 m up, at the end of a hairpin road from Kamari." }
  - { name: Kamari Beach, is: beach, area: Kamari, at: [36.3745, 25.4855], fame: 3, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Dark pebbles and a car-free promenade", about: "Loungers, summer lifeguards and clear water that deepens quickly." }
  - { name: Skaros Rock viewpoint, aka: [Skaros Rock], is: viewpoint, area: Imerovigli, at: [36.4323, 25.4208], fame: 3, minutes: 50, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The crag that was once the capital", about: "Steps lead down to the chapel of Agios Georgios, facing a fortress rock emptied by earthquakes." }
  - { name: Three Bells of Fira, is: viewpoint, area: Fira, at: [36.4234, 25.4283], fame: 3, minutes: 20, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Dome, belfry and volcano in a line", about: "A Catholic church on the way to Firostefani, best seen from the lane above it." }
  - { name: Emporio, aka: [Emporeio], is: quarter, area: Perissa, at: [36.3585, 25.4460], fame: 3, minutes: 60, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Alleys one person wide", about: "The houses of the medieval core join into a wall that was meant to baffle pirates." }
  - { name: Megalochori, is: quarter, area: Pyrgos, at: [36.3757, 25.4310], fame: 3, minutes: 50, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Bell towers arched over the street", about: "A wine merchants' village with high-walled yards and one shaded square." }
  - { name: Akrotiri Lighthouse, aka: [Faros], is: viewpoint, area: Akrotiri, at: [36.3578, 25.3570], fame: 3, minutes: 45, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The whole crescent from its far end", about: "People perch on the rocks around a light of 1892, which is itself closed." }
  - { name: Open Air Cinema Kamari, is: show, area: Kamari, at: [36.3845, 25.4765], fame: 2, minutes: 120, tags: [local-life], setting: outdoor, price: 2, hours: "Jun-Sep 21:00-23:30", best: evening,
      why: "A film under the eucalyptus trees", about: "A garden cinema with a bar, showing recent films in English with Greek subtitles." }
  - { name: Erythrou Stavrou bars, is: nightlife, area: Fira, at: [36.4195, 25.4312], fame: 2, minutes: 90, tags: [nightlife], setting: mixed, price: 2, hours: "20:00-02:00", best: evening, kids: "no",
      why: "Fira's one late lane", about: "Cocktail bars and cave clubs a street back from the cliff, of which only a few open in winter." }
  - { name: Tomato Industrial Museum, aka: [Santorini Arts Factory], is: museum, area: Perissa, at: [36.3390, 25.4330], fame: 2, minutes: 50, tags: [history, art, food], setting: indoor, price: 2, hours: "Apr 15-Oct Tu-Su 10:00-18:00",
      why: "The island's living before tourism", about: "A paste cannery of 1945 with its machines in place and art shows in the warehouses." }
  - { name: Vlychada Beach, is: beach, area: Perissa, at: [36.3392, 25.4300], fame: 2, minutes: 120, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Ash cliffs carved by the wind", about: "A quieter grey beach west of the marina, used by nudists at its far end." }
  - { name: Koutsoyannopoulos Wine Museum, is: museum, area: Kamari, at: [36.3965, 25.4610], fame: 2, minutes: 75, tags: [food, history], setting: indoor, price: 2, hours: "Mo-Sa 10:00-16:30",
      why: "Old presses in a tunnel underground", about: "Moving figures act out three centuries of winemaking, and a tasting follows." }
  - { name: Lost Atlantis Experience, is: museum, area: Pyrgos, at: [36.3680, 25.4290], fame: 1, minutes: 60, tags: [history, science], setting: indoor, price: 2, hours: "Apr-Oct 10:30-17:30", kids: great,
      why: "The eruption, with shaking seats", about: "A small multimedia show linking Plato's drowned city to the volcano." }
eateries:
  - { name: Metaxi Mas, area: Pyrgos, at: [36.3872, 25.4590], cuisine: [greek, cretan], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "14:00-23:00; Jan-Feb off", book: required, why: "Cretan cooking below a hill church" }
  - { name: Kantouni, area: Pyrgos, at: [36.3838, 25.4482], cuisine: [greek], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", why: "Meze on the square in Pyrgos" }
  - { name: Raki, area: Pyrgos, at: [36.3756, 25.4312], cuisine: [greek], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Apr-Oct 12:00-22:30", why: "Grills under Megalochori's trees" }
  - { name: Lucky's Souvlakis, area: Fira, at: [36.4172, 25.4325], cuisine: [greek, street-food], price: 1, serves: [lunch, dinner], hours: "11:00-23:00", kids: great, why: "Gyros a minute from the buses" }
  - { name: Camille Stefani, area: Fira, at: [36.4183, 25.4328], cuisine: [greek], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", why: "Home-style stews near the main square" }
  - { name: Argo, area: Fira, at: [36.4190, 25.4305], cuisine: [greek, seafood], price: 3, serves: [lunch, dinner], hours: "Apr-Oct 12:30-23:00", book: advised, why: "Seafood pasta facing the volcano" }
  - { name: Selene, area: Fira, at: [36.4218, 25.4303], cuisine: [greek], price: 4, serves: [dinner], hours: "May-Oct 19:00-23:00", book: required, kids: dull, why: "Tasting menus in an old monastery" }
  - { name: Aktaion, area: Fira, at: [36.4255, 25.4280], cuisine: [greek], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Apr-Oct 13:00-22:30", book: advised, why: "A Firostefani taverna since 1922" }
  - { name: Anogi, area: Imerovigli, at: [36.4332, 25.4238], cuisine: [greek], price: 2, serves: [lunch, dinner], hours: "Apr-Oct 14:00-23:00", book: advised, why: "No view, but generous pork shank" }
  - { name: Roka, area: Oia, at: [36.4628, 25.3765], cuisine: [greek], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Apr-Oct 13:00-22:30", book: advised, why: "A courtyard in Oia's back lanes" }
  - { name: Melitini, area: Oia, at: [36.4622, 25.3790], cuisine: [greek], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Apr-Oct 12:00-22:00", book: advised, why: "Small plates on a small roof" }
  - { name: Pitogyros, area: Oia, at: [36.4627, 25.3787], cuisine: [greek, street-food], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "Mar-Nov 12:30-22:00", kids: great, why: "The cheap meal in a dear village" }
  - { name: To Psaraki, area: Perissa, at: [36.3378, 25.4358], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Apr-Oct 13:00-22:00", book: advised, why: "The day's catch above Vlychada marina" }
  - { name: Tranquilo, area: Perissa, at: [36.3510, 25.4705], cuisine: [mediterranean], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian, vegan], hours: "May-Oct 15 10:00-23:00", why: "Huge salads and hammocks" }
  - { name: The Cave of Nikolas, area: Akrotiri, at: [36.3492, 25.4020], cuisine: [greek, seafood], price: 2, serves: [lunch, dinner], hours: "Apr-Oct 12:00-22:00", why: "Tomato fritters in a boat cave" }
  - { name: Giorgaros, area: Akrotiri, at: [36.3590, 25.3645], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Apr-Oct 12:00-21:30", why: "A fishing family's lighthouse-road tables" }
dayTrips:
  - name: The volcano islands
    at: [36.4040, 25.3960]
    by: ferry
    minutes: 50
    around: ferry
    how: "Excursion boats sail each morning from April to October, from Athinios or the old port below Fira."
    about: "Two heaps of black lava in the middle of the caldera."
    sights:
      - { name: Nea Kameni, is: hike, at: [36.4085, 25.3995], fame: 4, minutes: 100, tags: [nature, science], setting: outdoor, price: 1, hours: "Apr-Oct 10:00-18:00", effort: moderate,
          why: "Steam vents on a live volcano", about: "A cinder track climbs to craters that last erupted in 1950; closed shoes are needed." }
      - { name: Palea Kameni hot springs, is: nature, at: [36.4005, 25.3810], fame: 3, minutes: 40, tags: [nature, adventure], setting: outdoor, price: 0, hours: "Apr-Oct 10:00-18:00",
          why: "A swim into a rusty, lukewarm inlet", about: "Boats anchor in deep water about 50 m out, and the iron stains pale swimwear." }
  - name: Thirasia
    aka: [Therasia]
    at: [36.4360, 25.3450]
    by: ferry
    minutes: 70
    how: "A small ferry crosses to Riva a few times a day, and summer excursions call at Korfos. Check the last boat back."
    about: "The far side of the crater, with about 250 residents and few hotels."
    sights:
      - { name: Manolas, is: quarter, at: [36.4360, 25.3455], fame: 3, minutes: 90, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
          why: "A rim village without the crowds", about: "One long lane of plain painted houses above a zigzag of steps from the bay." }
      - { name: Korfos, is: beach, at: [36.4365, 25.3505], fame: 2, minutes: 75, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
          why: "Pebbles, a windmill and fish grills", about: "The landing under the cliff, whose tavernas open when the summer boats come." }
  - name: Ios
    at: [36.7230, 25.2820]
    by: ferry
    minutes: 100
    how: "Fast ferries from Athinios take about 45 minutes. A same-day return is dependable only from May to September."
    about: "The next island north has the golden sand that Santorini lacks."
    sights:
      - { name: Ios Chora, is: quarter, at: [36.7232, 25.2822], fame: 2, minutes: 90, tags: [architecture, views], setting: outdoor, price: 0, hours: "May-Sep 08:00-20:00", effort: moderate,
          why: "A party town asleep by day", about: "White lanes climb to a row of chapels on the summit rock." }
      - { name: Mylopotas Beach, is: beach, at: [36.7140, 25.2950], fame: 2, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "May-Sep 08:00-20:00", kids: great,
          why: "A kilometre of soft yellow sand", about: "A sheltered bay with water sports, ten minutes by bus from the port." }
