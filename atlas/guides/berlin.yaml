name: Berlin
aka: [Berlín, Berlino]
depth: full
country: DE
region: europe
timeZone: Europe/Berlin
at: [52.5200, 13.3950]
categories: [city]
tagline: Hard history and very long nights
expect: >-
  Berlin is wide, green and rarely pretty, and it sets out its 20th century frankly, mostly free of charge.
  Sights lie far apart, so plan by district and expect to use trains. Shops close on Sundays, many museums on Mondays
  and some on Tuesdays too, and the Pergamon Museum is reopening only in stages. Winters are grey, and some bars and snack stands still take only cash.
highlights:
  - The ramp inside the Reichstag dome
  - Nefertiti on Museum Island
  - The death strip preserved on Bernauer Strasse
  - Cycling down a runway at Tempelhof
  - A canal-side evening in Kreuzberg
bestMonths: [5, 6, 7, 8, 9]
nights: [3, 6]
climate:
  highC: [3, 5, 9, 15, 20, 23, 25, 25, 20, 14, 8, 4]
  lowC: [-2, -1, 1, 5, 9, 13, 15, 14, 10, 6, 3, 0]
  rainDays: [10, 8, 9, 7, 8, 8, 9, 8, 7, 8, 9, 10]
closingDays: Dec 24 off
transport:
  mode: metro
  kmh: 26
  accessMinutes: 13
  advice: >-
    One ticket covers the U-Bahn, S-Bahn, trams and buses: zones AB for the city, ABC for the airport, Potsdam and Oranienburg.
    There are no gates, so stamp paper tickets before boarding or buy in the BVG app. Bus 100 passes many of the main sights,
    and trains run all night at weekends.
areas:
  - { name: Mitte, aka: [Unter den Linden, Friedrichstadt], at: [52.5165, 13.3880], stay: true,
      about: "The Prussian and government centre, grand by day and rather empty at night." }
  - { name: Museum Island, aka: [Museumsinsel, Alexanderplatz], at: [52.5190, 13.4030],
      about: "Five museums and a cathedral in the Spree, with East Berlin's showpiece square just beyond." }
  - { name: Scheunenviertel, aka: [Hackescher Markt, Spandauer Vorstadt], at: [52.5260, 13.3970], stay: true,
      about: "Courtyards, galleries and restaurants in the old Jewish quarter." }
  - { name: Tiergarten, aka: [Potsdamer Platz, Kulturforum], at: [52.5110, 13.3640],
      about: "The central park, with concert halls and galleries along its southern edge." }
  - { name: Kreuzberg, at: [52.4990, 13.4100], stay: true,
      about: "Turkish grocers, canal banks and late bars in what was the far corner of West Berlin." }
  - { name: Friedrichshain, aka: [Treptow], at: [52.5070, 13.4520],
      about: "Clubs and railway yards behind the longest surviving stretch of the Wall." }
  - { name: Prenzlauer Berg, at: [52.5390, 13.4100], stay: true,
      about: "Restored tenements, playgrounds and long breakfasts, a good base with children." }
  - { name: Charlottenburg, aka: [City West], at: [52.5080, 13.3150], stay: true,
      about: "The well-off centre of the old West, between the zoo and a royal palace." }
  - { name: Tempelhof, aka: [Neukölln], at: [52.4790, 13.4100],
      about: "A closed airport and the crowded streets that use it as a garden." }
  - { name: Grunewald, aka: [Westend], at: [52.5050, 13.2420],
      about: "Forest and sports grounds on the western edge of the city." }
  - { name: Dahlem, at: [52.4560, 13.2950],
      about: "A south-western suburb of villas and university institutes." }
  - { name: Lichtenberg, aka: [Hohenschönhausen], at: [52.5280, 13.4940],
      about: "Eastern housing estates from which the secret police ran their affairs." }
hubs:
  - { name: Berlin Brandenburg Airport, aka: [Flughafen BER], is: airport, code: BER, at: [52.3645, 13.5098], by: train, minutes: 50,
      how: "The Airport Express and regional trains leave from under Terminal 1. Buy an ABC ticket." }
  - { name: Berlin Hauptbahnhof, aka: [Berlin Central Station, Berlin Hbf], is: station, at: [52.5251, 13.3694], by: train, minutes: 15,
      how: "Any eastbound S-Bahn from the top level stops at Friedrichstrasse and Hackescher Markt." }
  - { name: Berlin ZOB, aka: [Zentraler Omnibusbahnhof], is: coach, at: [52.5074, 13.2798], by: metro, minutes: 40,
      how: "Walk five minutes to Kaiserdamm and take the U2 east." }
dishes:
  - { name: currywurst, for: snack, about: "Sliced pork sausage under spiced ketchup, ordered with or without its skin." }
  - { name: a döner, for: meal, about: "Spit-roast meat, salad and sauces in toasted flatbread, in the form that Berlin made popular." }
  - { name: Königsberger Klopse, for: meal, about: "Veal meatballs in a white sauce with capers." }
  - { name: Eisbein, for: meal, about: "Cured, boiled pork knuckle with pease pudding and sauerkraut." }
  - { name: a Pfannkuchen, for: snack, about: "The jam doughnut that the rest of Germany calls a Berliner." }
  - { name: Berliner Weisse, for: drink, about: "A weak, sour wheat beer, often dyed red or green with syrup." }
sights:
  - { name: Brandenburg Gate, aka: [Brandenburger Tor], is: landmark, area: Mitte, at: [52.5163, 13.3777], fame: 5, minutes: 25, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The gate that stood in no man's land", about: "A sandstone toll gate of 1791, cut off by the Wall for 28 years." }
  - { name: Reichstag, aka: [Reichstag building, Reichstag dome, Bundestag], is: landmark, area: Mitte, at: [52.5183, 13.3752], fame: 5, minutes: 80, tags: [history, architecture, views], setting: mixed, price: 0, hours: "08:00-23:30; Dec 31 08:00-16:00", best: sunset, book: required,
      why: "Walk above parliament in a glass dome", about: "Norman Foster's spiral ramp looks out over the city and down into the debating chamber.", tip: "Register on the Bundestag's site weeks ahead and bring a passport. The dome shuts for cleaning a few weeks each year." }
  - { name: East Side Gallery, is: landmark, area: Friedrichshain, at: [52.5050, 13.4397], fame: 5, minutes: 60, tags: [art, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "1.3 km of painted Wall", about: "More than a hundred murals made in 1990, including Brezhnev and Honecker's kiss." }
  - { name: Neues Museum, aka: [New Museum, Egyptian Museum of Berlin], is: museum, area: Museum Island, at: [52.5201, 13.3977], fame: 5, minutes: 130, tags: [history, art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", book: advised,
      why: "Nefertiti in a room of her own", about: "Egyptian and prehistoric collections in a bombed building repaired with its scars showing." }
  - { name: Holocaust Memorial, aka: [Memorial to the Murdered Jews of Europe, Holocaust-Mahnmal], is: landmark, area: Mitte, at: [52.5139, 13.3787], fame: 5, minutes: 50, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "2,711 slabs on sinking ground", about: "Peter Eisenman's field of concrete blocks, which rise overhead as you walk in.", tip: "The information centre beneath it opens from 10:00 and closes on Mondays." }
  - { name: Berlin Wall Memorial, aka: [Gedenkstätte Berliner Mauer, Bernauer Strasse], is: landmark, area: Prenzlauer Berg, at: [52.5351, 13.3902], fame: 4, minutes: 90, tags: [history], setting: outdoor, price: 0, hours: "08:00-22:00", daylight: true, everyDay: true,
      why: "The border as it really was", about: "Both walls, a watchtower and the strip between, along a street where people jumped from windows to escape.", tip: "The documentation centre and its viewing tower are shut on Mondays." }
  - { name: Topography of Terror, aka: [Topographie des Terrors], is: museum, area: Mitte, at: [52.5067, 13.3837], fame: 4, minutes: 90, tags: [history], setting: mixed, price: 0, hours: "10:00-20:00; Dec 31,Jan 1 off", kids: dull,
      why: "On the site of the Gestapo's offices", about: "Photographs and documents show who ran the Nazi police state and how." }
  - { name: TV Tower, aka: [Berliner Fernsehturm, Fernsehturm Berlin], is: viewpoint, area: Museum Island, at: [52.5208, 13.4094], fame: 4, minutes: 70, tags: [views, architecture], setting: indoor, price: 3, hours: "10:00-22:00", best: sunset, kids: great, book: advised, everyDay: true,
      why: "All of Berlin from 203 metres", about: "East Germany's steel sphere of 1969, still the tallest structure in the country." }
  - { name: Berlin Cathedral, aka: [Berliner Dom], is: church, area: Museum Island, at: [52.5190, 13.4006], fame: 4, minutes: 65, tags: [architecture, religion, views], setting: indoor, price: 2, hours: "Mo-Sa 10:00-17:00; Su 12:00-17:00", effort: moderate,
      why: "The Kaiser's church and its dome walk", about: "A heavily gilded Protestant cathedral of 1905, with 270 steps to an outside gallery." }
  - { name: Jewish Museum Berlin, aka: [Jüdisches Museum Berlin], is: museum, area: Kreuzberg, at: [52.5022, 13.3950], fame: 4, minutes: 135, tags: [history, architecture, religion], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00",
      why: "Libeskind's zigzag of voids", about: "Jewish life in Germany from the Middle Ages to now, in a building designed to unsettle.", tip: "It closes for Rosh Hashanah and Yom Kippur." }
  - { name: Charlottenburg Palace, aka: [Schloss Charlottenburg], is: palace, area: Charlottenburg, at: [52.5206, 13.2957], fame: 4, minutes: 150, tags: [history, architecture, art], setting: mixed, price: 2, hours: "Tu-Su 10:00-16:30; Apr-Oct Tu-Su 10:00-17:30; Dec 25 off",
      why: "Prussian rococo and a porcelain room", about: "Queen Sophie Charlotte's summer house, enlarged by Frederick the Great, with free gardens down to the Spree." }
  - { name: Checkpoint Charlie, is: landmark, area: Mitte, at: [52.5075, 13.3904], fame: 4, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Where the tanks faced off in 1961", about: "A replica guard hut among souvenir shops, with good free history panels on the corners." }
  - { name: Tiergarten park, aka: [Grosser Tiergarten, Tiergarten], is: park, area: Tiergarten, at: [52.5140, 13.3600], fame: 4, minutes: 75, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A royal hunting wood in mid-city", about: "Three kilometres of lakes and shaded paths, replanted after Berliners felled it for firewood." }
  - { name: Gendarmenmarkt, is: square, area: Mitte, at: [52.5136, 13.3927], fame: 4, minutes: 25, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Twin domes and a concert hall", about: "Schinkel's Konzerthaus stands between matching French and German churches." }
  - { name: Hackesche Höfe, is: quarter, area: Scheunenviertel, at: [52.5242, 13.4022], fame: 4, minutes: 50, tags: [architecture, shopping, art], setting: mixed, price: 0, hours: "09:00-21:00",
      why: "Eight linked, tiled courtyards", about: "An art nouveau block of workshops and boutiques, next to the graffiti-covered alley of Haus Schwarzenberg." }
  - { name: Unter den Linden and Bebelplatz, aka: [Bebelplatz, Unter den Linden, Neue Wache], is: square, area: Mitte, at: [52.5167, 13.3938], fame: 3, minutes: 40, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Empty shelves where books were burnt", about: "The opera, university and guardhouse of royal Berlin, with a memorial to 1933 under a pane in the paving." }
  - { name: Alte Nationalgalerie, aka: [Old National Gallery], is: gallery, area: Museum Island, at: [52.5207, 13.3983], fame: 3, minutes: 100, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Friedrich's Monk by the Sea", about: "German Romantics, Menzel and French Impressionists in a temple on a plinth." }
  - { name: DDR Museum, is: museum, area: Museum Island, at: [52.5195, 13.4027], fame: 3, minutes: 75, tags: [history, local-life], setting: indoor, price: 2, hours: "09:00-21:00", kids: great,
      why: "Drive a Trabant and open the drawers", about: "A hands-on, often crowded account of daily life in East Germany, with a whole flat to rummage in." }
  - { name: Gemäldegalerie, is: gallery, area: Tiergarten, at: [52.5085, 13.3655], fame: 3, minutes: 135, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Dec 31 off", kids: dull,
      why: "Old masters with room to look", about: "Two Vermeers, a wall of Rembrandts and Bruegel's Proverbs in galleries that are seldom busy." }
  - { name: Palace of Tears, aka: [Tränenpalast], is: museum, area: Mitte, at: [52.5209, 13.3871], fame: 3, minutes: 55, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00; Dec 31 off",
      why: "The hall where families parted", about: "The departure building at Friedrichstrasse station, with its passport booths intact." }
  - { name: Humboldt Forum, aka: [Berlin Palace, Berliner Schloss], is: museum, area: Museum Island, at: [52.5172, 13.4015], fame: 3, minutes: 110, tags: [history, art, architecture], setting: indoor, price: 2, hours: "We-Mo 10:30-18:30",
      why: "Pacific boats in a rebuilt palace", about: "The ethnological and Asian collections, behind copies of the baroque fronts blown up in 1950." }
  - { name: Berlin Zoo, aka: [Zoologischer Garten Berlin, Berlin Zoological Garden], is: zoo, area: Charlottenburg, at: [52.5075, 13.3350], fame: 3, minutes: 195, tags: [animals], setting: outdoor, price: 2, hours: "09:00-16:30; Apr-Sep 09:00-18:00", kids: great,
      why: "Germany's only giant pandas", about: "The country's oldest zoo, with ornate animal houses and a large playground." }
  - { name: Kaiser Wilhelm Memorial Church, aka: [Gedächtniskirche], is: church, area: Charlottenburg, at: [52.5048, 13.3350], fame: 3, minutes: 30, tags: [history, religion, architecture], setting: indoor, price: 0, hours: "10:00-18:00; Su 12:00-17:30",
      why: "A broken spire and walls of blue glass", about: "The bombed tower was left as a warning, with an octagonal church of 1961 beside it." }
  - { name: Tempelhofer Feld, aka: [Tempelhof Field], is: park, area: Tempelhof, at: [52.4770, 13.4185], fame: 3, minutes: 80, tags: [local-life, sport, nature], setting: outdoor, price: 0, hours: "07:30-17:00; Mar,Oct 07:00-19:00; Apr-Sep 06:00-20:30; May-Aug 06:00-21:30", best: sunset, kids: great, everyDay: true,
      why: "Kites and skates on the airlift runways", about: "An entire airfield left open by public vote, with allotments and skylarks.", tip: "There is almost no shade or shelter." }
  - { name: Mauerpark flea market, aka: [Mauerpark], is: market, area: Prenzlauer Berg, at: [52.5416, 13.4023], fame: 3, minutes: 100, tags: [shopping, music, local-life], setting: outdoor, price: 0, hours: "Su 10:00-17:00; Dec 25-Jan 1 off",
      why: "Sunday stalls, buskers and karaoke", about: "Second-hand goods and street food on the old border strip, with open-air singing in fine weather." }
  - { name: German Spy Museum, aka: [Deutsches Spionagemuseum], is: museum, area: Tiergarten, at: [52.5089, 13.3793], fame: 3, minutes: 100, tags: [history, science], setting: indoor, price: 2, hours: "10:00-20:00", kids: great, book: advised,
      why: "Bugs, ciphers and a laser maze", about: "Cold War gadgets and an Enigma machine, on a square that lay in the death strip." }
  - { name: German Museum of Technology, aka: [Deutsches Technikmuseum], is: museum, area: Kreuzberg, at: [52.4987, 13.3779], fame: 3, minutes: 165, tags: [science, history], setting: indoor, price: 2, hours: "Tu-Fr 09:00-17:30; Sa,Su 10:00-18:00; Dec 25,Dec 31 off", kids: great,
      why: "Engine sheds full of locomotives", about: "Trains, ships and aircraft on a former goods yard, under an airlift plane hung from the roof." }
  - { name: Neue Nationalgalerie, aka: [New National Gallery], is: gallery, area: Tiergarten, at: [52.5069, 13.3678], fame: 3, minutes: 90, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00",
      why: "Mies van der Rohe's glass hall", about: "A steel roof on eight columns, with 20th-century art on the floor below." }
  - { name: Hamburger Bahnhof, is: gallery, area: Scheunenviertel, at: [52.5283, 13.3722], fame: 3, minutes: 100, tags: [art], setting: indoor, price: 2, hours: "Tu-Fr 10:00-18:00; Sa,Su 11:00-18:00; Dec 31 off", kids: dull,
      why: "Beuys and newer art in a station", about: "The national contemporary collection fills a terminus of the 1840s and its freight sheds." }
  - { name: Berlin Underworlds, aka: [Berliner Unterwelten], is: activity, area: Prenzlauer Berg, at: [52.5479, 13.3893], fame: 3, minutes: 100, tags: [history, adventure], setting: indoor, price: 2, hours: "Th-Mo 10:45-12:40; Dec 22-Dec 26,Jan 1 off", kids: no, effort: moderate, book: required,
      why: "Air-raid shelters behind a U-Bahn door", about: "Guided tours of wartime bunkers and escape tunnels around Gesundbrunnen station.", tip: "English tours run at set times, and under-sevens are not admitted." }
  - { name: Spree boat trip, is: boat, area: Museum Island, at: [52.5200, 13.4017], fame: 3, minutes: 70, tags: [views, architecture], setting: mixed, price: 2, hours: "Apr-Oct 10:30-18:00", kids: great,
      why: "The government quarter from the river", about: "An hour's loop from the cathedral past Museum Island, the Reichstag and the Chancellery." }
  - { name: Victory Column, aka: [Siegessäule, Berlin Victory Column], is: viewpoint, area: Tiergarten, at: [52.5145, 13.3501], fame: 3, minutes: 40, tags: [views, history], setting: mixed, price: 1, hours: "10:00-17:00; Apr-Oct 09:30-18:30", effort: hard,
      why: "285 steps to a golden angel", about: "Prussia's war monument stands on a roundabout with the treetops spread on all sides.", tip: "Reach it by the pedestrian tunnels." }
  - { name: KaDeWe, aka: [Kaufhaus des Westens], is: shop, area: Charlottenburg, at: [52.5018, 13.3411], fame: 3, minutes: 60, tags: [shopping, food], setting: indoor, price: 0, hours: "Mo-Sa 10:00-20:00; Jan 1,Mar 8,May 1,Oct 3,Dec 25,Dec 26 off",
      why: "A sixth floor given over to food", about: "West Berlin's department store, with counters for oysters, sausages and cakes." }
  - { name: Kurfürstendamm, aka: [Ku'damm], is: quarter, area: Charlottenburg, at: [52.5027, 13.3270], fame: 3, minutes: 55, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "The old West's shopping boulevard", about: "Plane trees and shop windows, with bookshops and cafés up the side streets towards Savignyplatz." }
  - { name: Turkish Market, aka: [Wochenmarkt am Maybachufer, Türkenmarkt], is: market, area: Kreuzberg, at: [52.4953, 13.4222], fame: 3, minutes: 55, tags: [food, local-life], setting: outdoor, price: 0, hours: "Tu,Fr 11:00-18:30; Jan 1,May 1,Oct 3,Dec 25,Dec 26 off",
      why: "Gözleme and cloth beside the canal", about: "Twice a week, traders shout prices along the Maybachufer." }
  - { name: Hohenschönhausen Memorial, aka: [Stasi Prison, Berlin-Hohenschönhausen Memorial], is: museum, area: Lichtenberg, at: [52.5416, 13.5010], fame: 3, minutes: 120, tags: [history], setting: indoor, price: 1, hours: "10:25-12:40,14:25-16:40; Dec 25,Dec 26,Dec 31,Jan 1 off", kids: no, book: required,
      why: "The Stasi's remand prison", about: "Cells and interrogation rooms, seen on a tour that is sometimes led by a former inmate." }
  - { name: Oberbaum Bridge, aka: [Oberbaumbrücke], is: viewpoint, area: Friedrichshain, at: [52.5019, 13.4457], fame: 3, minutes: 20, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Brick turrets and yellow trains", about: "A double-decked former border crossing with a view down the Spree to the TV Tower." }
  - { name: Oranienstrasse, aka: [Oranienstraße, SO36], is: nightlife, area: Kreuzberg, at: [52.5008, 13.4205], fame: 3, minutes: 100, tags: [nightlife, music, local-life], setting: mixed, price: 1, hours: "19:00-02:00", best: evening, kids: no,
      why: "Punk, queer and Turkish bars in a row", about: "Kreuzberg's main street after dark, home to the club SO36 since the 1970s." }
  - { name: Berlin Philharmonie, aka: [Berliner Philharmonie], is: show, area: Tiergarten, at: [52.5100, 13.3698], fame: 3, minutes: 135, tags: [music, architecture], setting: indoor, price: 3, hours: "Th,Fr 19:45-22:15; Sa 18:45-21:15; Jul-Aug off", best: evening, kids: dull, book: required,
      why: "An orchestra seated in the round", about: "Hans Scharoun's golden tent of 1963, whose terraced seating has been copied worldwide.", tip: "Weekend concerts often start at 19:00, so check your ticket." }
  - { name: Potsdamer Platz, is: square, area: Tiergarten, at: [52.5096, 13.3760], fame: 3, minutes: 30, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "A downtown built on the death strip", about: "Towers of the 1990s and a tented forum, with the line of the Wall set in the pavement." }
  - { name: Kollwitzplatz, aka: [Kollwitzkiez], is: quarter, area: Prenzlauer Berg, at: [52.5364, 13.4174], fame: 3, minutes: 60, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true, kids: great,
      why: "Stucco streets that the bombs missed", about: "Cafés and playgrounds around an old water tower, with a food market on Saturdays." }
  - { name: Altes Museum, aka: [Old Museum], is: museum, area: Museum Island, at: [52.5193, 13.3988], fame: 2, minutes: 75, tags: [history, art], setting: indoor, price: 2, hours: "We-Su 10:00-17:00", kids: dull,
      why: "Greek gods round Schinkel's rotunda", about: "The island's first museum holds Greek, Etruscan and Roman art." }
  - { name: Bode Museum, is: museum, area: Museum Island, at: [52.5220, 13.3943], fame: 2, minutes: 85, tags: [art, history], setting: indoor, price: 2, hours: "We-Su 10:00-17:00", kids: dull,
      why: "Limewood saints at the island's tip", about: "Medieval and Renaissance sculpture, Byzantine art and coins beneath a copper dome." }
  - { name: Soviet War Memorial, aka: [Sowjetisches Ehrenmal, Treptower Park], is: park, area: Friedrichshain, at: [52.4870, 13.4690], fame: 3, minutes: 60, tags: [history, nature], setting: outdoor, price: 0, hours: "07:00-19:00",
      why: "A giant soldier above 7,000 graves", about: "A Stalin-era cemetery of red granite and carved friezes inside riverside Treptower Park." }
  - { name: Stasi Museum, aka: [Stasimuseum], is: museum, area: Lichtenberg, at: [52.5145, 13.4875], fame: 2, minutes: 100, tags: [history], setting: indoor, price: 2, hours: "Mo-Fr 10:00-18:00; Sa,Su 11:00-18:00; Dec 31 off", kids: dull,
      why: "The spy chief's office, untouched", about: "The ministry's headquarters, with cameras hidden in ties and watering cans." }
  - { name: Markthalle Neun, is: market, area: Kreuzberg, at: [52.5021, 13.4316], fame: 2, minutes: 50, tags: [food, local-life], setting: indoor, price: 0, hours: "Fr 12:00-18:00; Sa 10:00-18:00; Jan 1,May 1,Oct 3,Dec 25,Dec 26 off", best: morning,
      why: "Bakers and brewers in a hall of 1891", about: "A rescued neighbourhood market that is at its fullest at the end of the week." }
  - { name: Winterfeldt Market, aka: [Winterfeldtmarkt, Winterfeldtplatz], is: market, area: Tiergarten, at: [52.4962, 13.3545], fame: 2, minutes: 50, tags: [food, local-life], setting: outdoor, price: 0, hours: "We 08:00-13:00; Sa 08:00-16:00; Jan 1,May 1,Oct 3,Dec 25,Dec 26 off", best: morning,
      why: "Schöneberg's weekend shop", about: "Flowers, smoked fish and farm produce, round the corner from Christopher Isherwood's lodgings." }
  - { name: Futurium, is: museum, area: Mitte, at: [52.5240, 13.3743], fame: 2, minutes: 90, tags: [science], setting: indoor, price: 0, hours: "We-Mo 10:00-18:00; Dec 25,Dec 31 off", kids: great,
      why: "Robots and possible futures, for free", about: "Interactive displays on energy, cities and work, with a workshop in the basement." }
  - { name: Berlin Botanic Garden, aka: [Botanischer Garten Berlin, Berlin Botanical Garden], is: garden, area: Dahlem, at: [52.4580, 13.3050], fame: 2, minutes: 120, tags: [nature, science], setting: mixed, price: 2, hours: "09:00-17:00; Apr-Sep 09:00-19:00",
      why: "A tropical house 25 metres high", about: "Some 20,000 kinds of plant, arranged outdoors by the mountain range they come from." }
  - { name: Allied Museum, aka: [AlliiertenMuseum], is: museum, area: Dahlem, at: [52.4558, 13.2728], fame: 1, minutes: 70, tags: [history], setting: mixed, price: 0, hours: "Tu-Su 10:00-18:00",
      why: "The real Checkpoint Charlie hut", about: "An American army cinema with an airlift plane and part of a spy tunnel." }
  - { name: Olympic Stadium, aka: [Olympiastadion], is: stadium, area: Grunewald, at: [52.5148, 13.2435], fame: 2, minutes: 75, tags: [sport, history, architecture], setting: outdoor, price: 2, hours: "10:00-16:00; Apr-Oct 09:00-18:00",
      why: "Where Jesse Owens won four golds", about: "The stone bowl of the 1936 Games, now roofed and used by Hertha.", tip: "There are no visits on match or concert days." }
  - { name: Teufelsberg, is: viewpoint, area: Grunewald, at: [52.4975, 13.2412], fame: 2, minutes: 120, tags: [views, art, history, nature], setting: outdoor, price: 2, hours: "11:00-16:00; Apr-Sep 11:00-19:00", effort: moderate, daylight: true,
      why: "A ruined listening post in the forest", about: "Torn radar domes and murals on a hill made from wartime rubble.", tip: "It is a half-hour walk from Heerstrasse or Grunewald station." }
  - { name: Nikolaiviertel, aka: [Nicholas Quarter], is: quarter, area: Museum Island, at: [52.5167, 13.4072], fame: 2, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "An old town made in 1987", about: "East Germany rebuilt the city's birthplace, partly in concrete panels, round its oldest church." }
  - { name: New Synagogue, aka: [Neue Synagoge, Centrum Judaicum], is: synagogue, area: Scheunenviertel, at: [52.5248, 13.3943], fame: 2, minutes: 50, tags: [history, religion], setting: indoor, price: 1, hours: "Su-Th 10:00-18:00; Fr 10:00-15:00",
      why: "A gilded Moorish dome of 1866", about: "The surviving front of a synagogue that seated 3,200 now tells its congregation's story." }
  - { name: German Resistance Memorial, aka: [Gedenkstätte Deutscher Widerstand, Bendlerblock], is: museum, area: Tiergarten, at: [52.5078, 13.3628], fame: 2, minutes: 70, tags: [history], setting: indoor, price: 0, hours: "10:00-18:00; Dec 25,Dec 26,Dec 31,Jan 1 off", kids: dull,
      why: "The offices of the July 1944 plot", about: "Rooms on those who opposed Hitler, above the yard where Stauffenberg was shot." }
  - { name: Berlinische Galerie, is: gallery, area: Kreuzberg, at: [52.5035, 13.3984], fame: 2, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "We-Mo 10:00-18:00; Dec 31 off",
      why: "Dada, Dix and art made in Berlin", about: "The city's own collection from 1870 onwards, in a former glass warehouse." }
  - { name: C/O Berlin, aka: [Amerika Haus], is: gallery, area: Charlottenburg, at: [52.5068, 13.3305], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 2, hours: "11:00-20:00", kids: dull,
      why: "Photography shows until eight", about: "Changing retrospectives in the former American cultural centre by Zoo station." }
  - { name: Aquarium Berlin, aka: [Berlin Aquarium], is: aquarium, area: Charlottenburg, at: [52.5058, 13.3408], fame: 2, minutes: 85, tags: [animals], setting: indoor, price: 2, hours: "09:00-18:00", kids: great,
      why: "Jellyfish, sharks and leafcutter ants", about: "Three floors of fish, reptiles and insects in a building of 1913." }
  - { name: Friedrichstadt-Palast, is: show, area: Scheunenviertel, at: [52.5239, 13.3884], fame: 2, minutes: 150, tags: [music, nightlife], setting: indoor, price: 4, hours: "Tu,Th-Sa 19:15-22:00; Jul 5-Sep 25 off", best: evening, book: required,
      why: "A revue with a very long kick line", about: "Dancers and acrobats on an enormous stage, in shows that need no German." }
  - { name: RAW-Gelände, is: nightlife, area: Friedrichshain, at: [52.5075, 13.4535], fame: 2, minutes: 110, tags: [nightlife, music], setting: mixed, price: 2, hours: "Th-Sa 19:00-03:00", best: evening, kids: no,
      why: "Bars and gigs in a railway works", about: "Scruffy repair sheds off Revaler Strasse, used for concerts, clubs and beer gardens.", tip: "Pickpockets and dealers work the entrances late at night." }
  - { name: Viktoriapark and Bergmannstrasse, aka: [Viktoriapark, Bergmannkiez], is: park, area: Kreuzberg, at: [52.4885, 13.3815], fame: 2, minutes: 70, tags: [nature, views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The hill that gave Kreuzberg its name", about: "An iron spire and a summer waterfall above streets of cafés and second-hand shops." }
  - { name: Alexanderplatz, aka: [Alex, World Clock], is: square, area: Museum Island, at: [52.5215, 13.4133], fame: 2, minutes: 20, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "East Berlin's concrete crossroads", about: "A windy square with a world clock, where a vast crowd demanded reform in November 1989." }
eateries:
  - { name: Konnopke's Imbiss, area: Prenzlauer Berg, at: [52.5405, 13.4122], cuisine: [street-food, german], price: 1, serves: [lunch, snack], hours: "Tu-Sa 12:00-18:00", kids: great,
      why: "Currywurst under the U2 viaduct" }
  - { name: Curry 36, area: Kreuzberg, at: [52.4934, 13.3879], cuisine: [street-food, german], price: 1, serves: [lunch, dinner, snack], diets: [vegan], hours: "09:00-03:00",
      why: "Sausage and chips at standing tables" }
  - { name: Zur letzten Instanz, area: Museum Island, at: [52.5174, 13.4137], cuisine: [german], price: 3, serves: [lunch, dinner], hours: "Tu,Th-Sa 12:00-15:00,17:30-22:30", book: advised,
      why: "Pork knuckle at the city's oldest inn" }
  - { name: Max und Moritz, area: Kreuzberg, at: [52.5029, 13.4133], cuisine: [german], price: 2, serves: [dinner], hours: "We-Mo 17:00-23:00", book: advised,
      why: "Klopse in a tiled tavern of 1902" }
  - { name: Hasir Kreuzberg, area: Kreuzberg, at: [52.5006, 13.4190], cuisine: [turkish, kebab], price: 2, serves: [lunch, dinner], diets: [halal], hours: "12:00-24:00",
      why: "Charcoal grills on Adalbertstrasse" }
  - { name: Burgermeister Schlesisches Tor, area: Kreuzberg, at: [52.5011, 13.4425], cuisine: [burgers], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-01:00",
      why: "Burgers from a former public lavatory" }
  - { name: Lutter & Wegner, area: Mitte, at: [52.5133, 13.3910], cuisine: [german, austrian], price: 3, serves: [lunch, dinner], hours: "12:00-23:00", book: advised,
      why: "Sauerbraten among the wine racks" }
  - { name: Augustiner am Gendarmenmarkt, area: Mitte, at: [52.5141, 13.3909], cuisine: [german, bavarian], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-23:00",
      why: "Roast pork and beer from the barrel" }
  - { name: Ständige Vertretung, aka: [StäV], area: Mitte, at: [52.5211, 13.3853], cuisine: [german], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-23:00",
      why: "Rhineland food under political photos" }
  - { name: Einstein Unter den Linden, area: Mitte, at: [52.5171, 13.3857], cuisine: [austrian, cafe], price: 3, serves: [breakfast, lunch, dinner], hours: "Mo-Fr 08:00-22:00; Sa 10:00-22:00; Su 10:00-18:00",
      why: "Strudel with ministers and reporters" }
  - { name: Cookies Cream, area: Mitte, at: [52.5159, 13.3877], cuisine: [vegetarian, fine-dining], price: 4, serves: [dinner], diets: [vegetarian, vegan], hours: "Tu-Sa 18:00-23:00", book: required, kids: no,
      why: "Vegetable menus down a service alley" }
  - { name: Monsieur Vuong, area: Scheunenviertel, at: [52.5267, 13.4079], cuisine: [vietnamese], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00",
      why: "Noodle soups from a short blackboard" }
  - { name: Brauhaus Georgbräu, area: Museum Island, at: [52.5161, 13.4058], cuisine: [german], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-22:00",
      why: "House beer and Eisbein by the Spree" }
  - { name: Zeit für Brot, area: Scheunenviertel, at: [52.5280, 13.4085], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-18:00", kids: great,
      why: "Cinnamon buns cut from the tray" }
  - { name: Prater Garten, area: Prenzlauer Berg, at: [52.5402, 13.4097], cuisine: [german, beer-garden], price: 1, serves: [lunch, dinner, drinks], hours: "May-Sep 12:00-23:00", kids: great,
      why: "Benches under chestnuts since 1837", tip: "The garden opens only in fair weather." }
  - { name: Dicke Wirtin, area: Charlottenburg, at: [52.5066, 13.3232], cuisine: [german], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-22:30",
      why: "Liver and onions off Savignyplatz" }
  - { name: Schwarzes Café, area: Charlottenburg, at: [52.5056, 13.3244], cuisine: [cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "10:00-24:00",
      why: "Breakfast at any hour on Kantstrasse" }
  - { name: Café am Neuen See, area: Tiergarten, at: [52.5104, 13.3443], cuisine: [beer-garden, pizza], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "10:00-22:00", kids: great,
      why: "Pizza and rowing boats in the park" }
dayTrips:
  - name: Potsdam
    at: [52.4000, 13.0500]
    by: train
    minutes: 55
    how: "Take the RE1 or S7 to Potsdam Hauptbahnhof on an ABC ticket, then a bus to Sanssouci."
    about: "The Prussian kings' town of palaces, parks and lakes. Most interiors close on Mondays."
    sights:
      - { name: Sanssouci Palace, aka: [Schloss Sanssouci, Sanssouci], is: palace, at: [52.4042, 13.0385], fame: 4, minutes: 65, tags: [history, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-16:30; Apr-Oct Tu-Su 10:00-17:30; Dec 25 off", book: required,
          why: "Frederick the Great's vineyard retreat", about: "A single storey of rococo rooms above six terraces, with the king buried beside his dogs." }
      - { name: Sanssouci Park, aka: [Park Sanssouci], is: park, at: [52.4015, 13.0340], fame: 4, minutes: 90, tags: [nature, architecture], setting: outdoor, price: 0, hours: "08:00-17:00; Apr-Sep 08:00-20:00", effort: moderate,
          why: "Follies along a two-kilometre avenue", about: "Fountains, an orangery and a gilded Chinese tea house lie between the palaces." }
      - { name: New Palace, aka: [Neues Palais], is: palace, at: [52.4013, 13.0158], fame: 3, minutes: 70, tags: [history, architecture], setting: indoor, price: 2, hours: "We-Mo 10:00-16:30; Dec 25 off", book: advised,
          why: "A hall lined with shells and minerals", about: "Built after the Seven Years' War to show that Prussia still had money." }
      - { name: Dutch Quarter, aka: [Holländisches Viertel], is: quarter, at: [52.4025, 13.0600], fame: 3, minutes: 45, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
          why: "Four blocks of red-brick gables", about: "Houses put up in the 1730s to attract craftsmen from Holland." }
    eateries:
      - { name: Zum Fliegenden Holländer, at: [52.4030, 13.0600], cuisine: [german], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:00-21:00",
          why: "Brandenburg cooking in a Dutch house" }
  - name: Sachsenhausen
    aka: [Oranienburg]
    at: [52.7635, 13.2600]
    by: train
    minutes: 70
    how: "Take the S1 or a regional train to Oranienburg, then bus 804 or a 20-minute walk."
    about: "The concentration camp nearest Berlin, on the edge of the small town of Oranienburg."
    sights:
      - { name: Sachsenhausen Memorial, aka: [Gedenkstätte Sachsenhausen, Sachsenhausen concentration camp], is: museum, at: [52.7637, 13.2605], fame: 4, minutes: 195, tags: [history], setting: mixed, price: 0, hours: "08:30-16:30; Dec 25,Dec 31,Jan 1 off", kids: no, effort: moderate, daylight: true,
          why: "The camp on which others were modelled", about: "More than 200,000 people were held here by the SS, and tens of thousands died.", tip: "The ground is large and exposed, so bring water and a coat." }
      - { name: Oranienburg Palace park, aka: [Schlosspark Oranienburg, Oranienburg Palace], is: garden, at: [52.7552, 13.2368], fame: 2, minutes: 60, tags: [nature, history], setting: outdoor, price: 1, hours: "09:00-16:00; Apr-Oct 09:00-18:00",
          why: "Quiet gardens beside the Havel", about: "Lawns and planted rooms behind a baroque palace built for a Dutch princess." }
  - name: Spreewald
    aka: [Lübbenau, Spree Forest]
    at: [51.8680, 13.9690]
    by: train
    minutes: 90
    around: taxi
    how: "Regional trains reach Lübbenau in about an hour, and the harbour is a 15-minute walk. Go between April and October."
    about: "A wetland of alder woods and narrow channels, home to the Sorbs and to Germany's gherkins."
    sights:
      - { name: Spreewald punt trip, aka: [Grosser Hafen Lübbenau, Kahnfahrt], is: boat, at: [51.8682, 13.9722], fame: 4, minutes: 135, tags: [nature, local-life], setting: outdoor, price: 2, hours: "Apr-Oct 10:00-17:00", kids: great, daylight: true,
          why: "Poled through the flooded forest", about: "Flat wooden boats glide past haystacks and farms that get their post by water." }
      - { name: Lehde Open-Air Museum, aka: [Freilandmuseum Lehde], is: museum, at: [51.8695, 13.9945], fame: 3, minutes: 75, tags: [history, local-life], setting: mixed, price: 1, hours: "Apr-Sep 10:00-18:00; Oct 10:00-16:00", kids: great,
          why: "Thatched Sorbian farmsteads", about: "Log houses and a boat workshop in an island village, half an hour's walk from the harbour." }
      - { name: Lübbenau old town, aka: [Lübbenau], is: quarter, at: [51.8680, 13.9685], fame: 2, minutes: 50, tags: [architecture, food], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Gherkin stalls and a castle park", about: "A baroque church and a few low streets between the station and the water." }
